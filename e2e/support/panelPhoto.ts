import type { Page } from "@playwright/test";
import type { PanelRow } from "../../testing/builders/panels";

export type Look = {
  font?: string;
  dark?: boolean;
  degrees?: number;
  blur?: number;
  target?: boolean;
};

/**
 * A 480 x 640 JPEG of a panel, as a data URL: a heading, the rows, and the last shot enlarged.
 * With a `target` beside the list, it is 900 wide.
 */
export const photographPanel = (page: Page, rows: PanelRow[], look: Look = {}) =>
  page.evaluate(
    ({ rows, look: { font = "sans-serif", dark = false, degrees = 0, blur = 0, target } }) => {
      const width = target ? 900 : 480;
      const canvas = Object.assign(document.createElement("canvas"), { width, height: 640 });
      const pen = canvas.getContext("2d")!;
      pen.fillStyle = dark ? "#15181c" : "#dfe3e0";
      pen.fillRect(0, 0, width, 640);
      pen.translate(width / 2, 320);
      pen.rotate((degrees * Math.PI) / 180);
      pen.filter = `blur(${blur}px)`;
      pen.fillStyle = dark ? "#e8e8d8" : "#1c1c1c";
      if (target) {
        pen.save();
        pen.translate(-210, 0);
        Object.assign(pen, {
          strokeStyle: pen.fillStyle,
          textAlign: "center",
          textBaseline: "middle",
        });
        pen.font = `16px ${font}`;
        for (let ring = 1; ring <= 9; ring++) {
          const radius = (10 - ring) * 23;
          pen.beginPath();
          pen.arc(0, 0, radius, 0, 2 * Math.PI);
          pen.stroke();
          for (const out of ring < 9 ? [radius - 11, 11 - radius] : []) {
            pen.fillText(String(ring), out, 0);
            pen.fillText(String(ring), 0, out);
          }
        }
        pen.restore();
        pen.translate(240, 0);
      }
      const pitch = Math.min(36, 560 / (rows.length + 4));
      const size = pitch * 0.8;
      let y = -280 + pitch;
      pen.font = `${size}px ${font}`;
      pen.fillText("SIUS  Lane 7", -size * 5, y);
      for (const [head, arrow, figure] of rows) {
        y += pitch;
        pen.textAlign = arrow ? "right" : "left";
        pen.fillText(head, -size * (arrow ? 3.7 : 5), y);
        pen.textAlign = "left";
        pen.fillText(arrow, -size * 3.5, y);
        pen.textAlign = "right";
        pen.fillText(figure, size * 5, y);
      }
      pen.font = `${size * 2.4}px ${font}`;
      pen.textAlign = "center";
      pen.fillText(rows.findLast(([, arrow]) => arrow)?.[2] ?? "", 0, y + pitch * 2.6);
      return canvas.toDataURL("image/jpeg", 0.8);
    },
    { rows, look },
  );

/** Until the page reloads, its camera sees this picture. Call it before the camera opens, and to change it. */
export const showToCamera = (page: Page, photo: string) =>
  page.evaluate(async (src) => {
    const scene = window as unknown as { picture?: HTMLImageElement };
    const picture = Object.assign(new Image(), { src });
    await picture.decode();
    const installed = scene.picture !== undefined;
    scene.picture = picture;
    if (installed) return new Promise<void>((resolve) => setTimeout(resolve, 1000));
    const { width, height } = picture;
    const canvas = Object.assign(document.createElement("canvas"), { width, height });
    setInterval(() => canvas.getContext("2d")!.drawImage(scene.picture!, 0, 0), 100);
    navigator.mediaDevices.getUserMedia = async () => {
      const stream = canvas.captureStream();
      stream.getTracks()[0].getSettings = () => ({ width, height, facingMode: "environment" });
      return stream;
    };
  }, photo);
