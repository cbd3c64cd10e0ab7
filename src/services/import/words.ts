import { plainWord } from "./readTable";

// A file may be in any of the app's languages, whichever one the app shows.
const words = (list: string): string[] => list.split(" ").map(plainWord);

/** Where a table has several of a column's names, the earliest here counts. */
export const COLUMN_NAMES = {
  date: words("date datum fecha data dato tarih дата तारीख 日期 日付 날짜 started day"),
  discipline: words(
    "discipline disziplin disciplina dyscyplina konkurencja disciplin disiplin gren modalidad modalidade specialità branş дисциплина इवेंट 项目 種目 종목 event",
  ),
  score: words(
    "score ringe ringzahl ergebnis puntuación puntos punteggio pontuação pontos wynik puan poäng poeng очки результат स्कोर 环数 成绩 得点 点数 점수 points punkte result resultat",
  ),
  type: words("type typ art tipo rodzaj tür тип प्रकार 类型 種類 유형"),
  note: words("note notes notiz nota notatka not anteckning notat заметка नोट 备注 メモ 메모"),
};

/** Parts of a name, as in "10 m air rifle" or "Luftgewehr", and the abbreviations of result lists. */
export const DISCIPLINE_NAMES = {
  rifle: {
    parts: words("rifle gewehr carabin karabin gevär gevær tüfe винтовк राइफ 步枪 ライフル 소총"),
    short: /^(ar|lg)\d*$/,
  },
  pistol: {
    parts: words("pistol tabanca пистолет पिस्टल 手枪 ピストル 권총"),
    short: /^(ap|lp)\d*$/,
  },
};

/** Rifle and pistol events that are not shot with air at 10 m. */
export const OTHER_EVENTS = /(25|50|00)m|smallbore|kleinkaliber|^kk|sportpistol|^fre[ei]|rapid/;

export const MATCH_NAMES = words(
  "match competition wettkampf tirada gara prova zawody müsabaka tävling konkurranse матч मैच 比赛 試合 경기",
);

/** A spreadsheet saves true and false in its own language. */
export const YES = words(
  "true yes y 1 x wahr ja vrai verdadero vero verdadeiro prawda doğru sant sann истина",
);
export const NO = words(
  "false no n 0 falsch nein faux falso fałsz yanlış yanliş falskt usann ложь",
);
