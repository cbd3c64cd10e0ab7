import type { Language } from "../../validation/basics";

/** In each string, `|` separates words that mean the same. The first is the usual one. */
export type DirectionWords = {
  high: string;
  low: string;
  left: string;
  right: string;
  /** Sides that are common in talk, such as "right". Alone they give no direction. */
  everyday?: string;
  /** Makes an hour of the number after it, as Italian "ore" does. */
  beforeHour?: string;
  /** Makes an hour of the number before it, as "o'clock" does. */
  afterHour?: string;
  /** Like `afterHour`, for half past. */
  halfPast?: string;
  /** A time of day has its minutes before that word, so "8.36 Uhr" is not 8.3 at six o'clock. */
  minutesFirst?: true;
  /** A direction may be said before its score. */
  mayComeFirst?: true;
  /** Forms that are an hour and never a score. */
  hours: Record<number, string>;
  /** May stand between a score and its direction, or between "low" and "left". */
  links?: string;
  examples: [threeOClock: string, lowLeft: string];
};

export const DIRECTION_WORDS: Record<Language, DirectionWords> = {
  en: {
    high: "high|top|up|upper",
    low: "low|bottom|down|lower",
    left: "left",
    right: "right",
    everyday: "right|left|up|down|top|lower",
    afterHour: "o'clock|oclock|a clock",
    hours: { 11: "eleven", 12: "twelve" },
    links: "at|and",
    examples: ["three o'clock", "low left"],
  },
  de: {
    high: "hoch|oben",
    low: "tief|unten",
    left: "links",
    right: "rechts",
    afterHour: "Uhr",
    minutesFirst: true,
    hours: { 1: "ein", 11: "elf", 12: "zwölf" },
    links: "auf|bei|nach",
    examples: ["drei Uhr", "tief links"],
  },
  fr: {
    high: "haut",
    low: "bas",
    left: "gauche",
    right: "droite",
    afterHour: "heures|heure|h|h00",
    halfPast: "h30",
    minutesFirst: true,
    hours: { 11: "onze", 12: "douze" },
    links: "à|en",
    examples: ["à trois heures", "en bas à gauche"],
  },
  es: {
    high: "arriba|alto",
    low: "abajo|bajo",
    left: "izquierda",
    right: "derecha",
    everyday: "alto",
    beforeHour: "a las|a la|las",
    afterHour: "en punto|horas",
    minutesFirst: true,
    hours: { 11: "once", 12: "doce" },
    links: "a la",
    examples: ["a las tres", "abajo a la izquierda"],
  },
  it: {
    high: "alto",
    low: "basso",
    left: "sinistra",
    right: "destra",
    beforeHour: "ore|alle ore|alle",
    hours: { 1: "una", 11: "undici", 12: "dodici" },
    links: "a|in",
    examples: ["ore tre", "in basso a sinistra"],
  },
  pt: {
    high: "alto|em cima|acima",
    low: "baixo|em baixo|embaixo|abaixo",
    left: "esquerda",
    right: "direita",
    beforeHour: "às",
    afterHour: "horas|hora|h|h00",
    halfPast: "h30",
    minutesFirst: true,
    hours: { 11: "onze", 12: "doze" },
    links: "à",
    examples: ["às três horas", "baixo à esquerda"],
  },
  pl: {
    high: "góra|wysoko",
    low: "dół|nisko",
    left: "lewo",
    right: "prawo",
    beforeHour: "godzina|na godzinie|na godzinę|na",
    hours: {
      1: "pierwsza|pierwszej",
      2: "druga|drugiej",
      3: "trzecia|trzeciej",
      4: "czwarta|czwartej",
      5: "piąta|piątej",
      6: "szósta|szóstej",
      7: "siódma|siódmej",
      8: "ósma|ósmej",
      9: "dziewiąta|dziewiątej",
      10: "dziesiąta|dziesiątej",
      11: "jedenasta|jedenastej|jedenaście",
      12: "dwunasta|dwunastej|dwanaście",
    },
    links: "w|na",
    examples: ["na trzeciej", "lewo dół"],
  },
  tr: {
    high: "üst|yukarı",
    low: "alt|aşağı",
    left: "sol",
    right: "sağ",
    everyday: "sağ",
    beforeHour: "saat",
    afterHour: "yönünde|yönü",
    hours: { 11: "on bir|onbir", 12: "on iki|oniki" },
    examples: ["saat üç", "sol alt"],
  },
  ru: {
    high: "вверху|вверх|выше",
    low: "внизу|вниз|ниже",
    left: "слева|влево|левее",
    right: "справа|вправо|правее",
    beforeHour: "на",
    afterHour: "часа|часов|час",
    minutesFirst: true,
    hours: { 1: "час", 11: "одиннадцать", 12: "двенадцать" },
    examples: ["на три часа", "внизу слева"],
  },
  hi: {
    high: "ऊपर|high",
    low: "नीचे|low",
    left: "बाएँ|बायें|बाईं|बाईं तरफ़|बाईं ओर|लेफ़्ट|left",
    right: "दाएँ|दायें|दाईं|दाईं तरफ़|दाईं ओर|राइट|right",
    everyday: "राइट|right|लेफ़्ट|left",
    afterHour: "बजे|o'clock",
    minutesFirst: true,
    hours: { 11: "ग्यारह|eleven", 12: "बारह|twelve" },
    examples: ["तीन बजे", "नीचे बाएँ"],
  },
  zh: {
    high: "上|上方",
    low: "下|下方",
    left: "左",
    right: "右",
    everyday: "上|下",
    afterHour: "点钟|点钟方向|点方向|點鐘",
    halfPast: "点半方向",
    mayComeFirst: true,
    hours: { 2: "两|兩", 11: "十一", 12: "十二" },
    links: "偏",
    examples: ["三点钟", "左下"],
  },
  ja: {
    high: "上|うえ",
    low: "下|した",
    left: "左|ひだり",
    right: "右|みぎ",
    everyday: "した",
    afterHour: "時|時方向|時の方向",
    halfPast: "時半|時半方向",
    mayComeFirst: true,
    links: "の",
    hours: { 11: "十一", 12: "十二" },
    examples: ["三時", "左下"],
  },
  ko: {
    high: "위|위쪽",
    low: "아래|아래쪽",
    left: "왼쪽",
    right: "오른쪽",
    afterHour: "시|시 방향|시방향",
    halfPast: "시 반|시반|시 반 방향",
    mayComeFirst: true,
    hours: { 1: "한", 2: "두", 3: "세", 4: "네", 11: "열한|열 한", 12: "열두|열 두" },
    examples: ["세 시", "왼쪽 아래"],
  },
  sv: {
    high: "högt|hög|uppe|upp",
    low: "lågt|låg|nere|ner",
    left: "vänster",
    right: "höger",
    beforeHour: "klockan|kl",
    hours: { 11: "elva", 12: "tolv" },
    links: "till|åt",
    examples: ["klockan tre", "lågt vänster"],
  },
  nb: {
    high: "høyt|høy|oppe|opp",
    low: "lavt|lav|nede|ned",
    left: "venstre",
    right: "høyre",
    beforeHour: "klokka|klokken|kl",
    hours: { 11: "elleve", 12: "tolv" },
    links: "til",
    examples: ["klokka tre", "lavt venstre"],
  },
};
