import { foundClub } from "./support/clubSteps";
import { expect, test } from "./support/test";
import { DATABASES, onTwoServers } from "./support/twoServers";

const RACERS = 50;

for (const database of DATABASES) {
  test(`two processes on ${database} start one trial and bill a period once`, ({ request }) =>
    onTwoServers(database, async ([first, second]) => {
      const race = async (path: string, options: object) => {
        const replies = Array.from({ length: RACERS }, (_, racer) =>
          request.post((racer % 2 ? first : second).url + path, options),
        );
        return (await Promise.all(replies)).map((reply) => reply.status()).sort();
      };

      const { token } = (await foundClub(first)).owner;
      const headers = { authorization: `Bearer ${token}` };
      expect(await race("/club/trial", { headers })).toEqual([200, ...Array(RACERS - 1).fill(409)]);

      const { email } = (await foundClub(first)).owner;
      const page = async () => (await request.get(`${first.url}/billing`)).text();
      const _csrf = /name="_csrf" value="([^"]+)"/.exec(await page())![1];
      await request.post(`${first.url}/billing/code`, { form: { _csrf, email } });
      const code = await first.takeCode(email);
      await request.post(`${second.url}/billing/sign-in`, { form: { _csrf, email, code } });
      expect(await race("/billing/subscribe", { form: { _csrf } })).toEqual(
        Array(RACERS).fill(200),
      );
      expect((await page()).match(/Open: €/g)).toHaveLength(1);
    }));
}
