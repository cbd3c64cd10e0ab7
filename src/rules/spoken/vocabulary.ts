import type { Language } from "../../validation/basics";

/** In each string, `|` separates words that mean the same. The first is the usual one. */
export type Vocabulary = {
  /** 0 to 10, in order. */
  numbers: string[];
  point: string;
  miss: string;
  undo: string;
  innerTen: string;
  /** What a recogniser may write for a digit. They count only after the decimal word. */
  soundAlikes?: Record<number, string>;
  /** Nouns such as "a niner". They are never a tenth, and a number before one would count them. */
  ringNouns?: Record<number, string>;
  /** Forms of "one" that also mean "a", as in "a nine". */
  articles?: string;
  /** May follow a score, as "rings" does. */
  units?: string;
  /** "Tenths": after a decimal, or after a lone digit for a score under 1. */
  tenthsUnits?: string;
  /** The lowest digit that makes one number with a "ten" before it: 7 for "dix-sept". */
  teensFrom?: number;
  /** A digit before "ten" multiplies it, and words need no space between them. */
  eastAsian?: true;
};

const list = (numbers: string): string[] => numbers.split(" ");

const ENGLISH_NUMBERS = list("zero|nought|nil one two three four five six seven eight nine ten");

export const VOCABULARIES: Record<Language, Vocabulary> = {
  en: {
    numbers: ENGLISH_NUMBERS,
    point: "point|dot|decimal",
    miss: "miss",
    undo: "undo|scratch that|delete",
    innerTen: "inner ten|inner 10",
    soundAlikes: { 0: "oh|o", 1: "won", 2: "to|too", 3: "tree|free", 4: "for|fore", 8: "ate" },
  },
  de: {
    numbers: list("null eins zwei|zwo drei vier fünf|fuenf sechs sieben acht neun zehn"),
    point: "Komma|Punkt",
    miss: "Fehlschuss|Fehlschuß|Fahrkarte|daneben",
    undo: "zurück|rückgängig|löschen",
    innerTen: "Innenzehn|Innenzehner|innen zehn|innen 10",
    ringNouns: { 7: "Siebener", 8: "Achter", 9: "Neuner", 10: "Zehner" },
    units: "Ringe",
  },
  fr: {
    numbers: list("zéro un|une deux trois quatre cinq six sept huit neuf dix"),
    point: "virgule|point",
    miss: "manqué|raté",
    undo: "annuler|annule|annulez|effacer",
    innerTen: "mouche",
    soundAlikes: { 2: "de", 7: "cette|set" },
    articles: "un|une",
    teensFrom: 7,
  },
  es: {
    numbers: list("cero uno|un|una dos tres cuatro cinco seis siete ocho nueve diez"),
    point: "coma|punto|con",
    miss: "fallo|fuera",
    undo: "deshacer|borrar",
    innerTen: "diez interior|10 interior",
    articles: "un|una",
  },
  it: {
    numbers: list("zero uno|un due tre quattro cinque sei sette otto nove dieci"),
    point: "virgola|punto|e",
    miss: "mancato|fuori",
    undo: "annulla|cancella",
    innerTen: "mouche|dieci interno|10 interno",
    articles: "un",
  },
  pt: {
    numbers: list("zero um|uma dois|duas três quatro cinco seis|meia sete oito nove dez"),
    point: "vírgula|ponto",
    miss: "errei|fora",
    undo: "desfazer|apagar",
    innerTen: "dez interior|10 interior",
    articles: "um|uma",
  },
  pl: {
    numbers: list("zero jeden dwa trzy cztery pięć sześć siedem osiem dziewięć dziesięć"),
    point: "przecinek|kropka|i",
    miss: "pudło",
    undo: "cofnij|usuń",
    innerTen: "dziesiątka wewnętrzna|wewnętrzna dziesiątka",
    ringNouns: { 7: "siódemka", 8: "ósemka", 9: "dziewiątka", 10: "dziesiątka|dycha" },
  },
  tr: {
    numbers: list("sıfır bir iki üç dört beş altı yedi sekiz dokuz on"),
    point: "virgül|nokta",
    miss: "ıska|karavana",
    undo: "geri al|sil",
    innerTen: "iç on|iç 10",
    articles: "bir",
    teensFrom: 1,
  },
  ru: {
    numbers: list("ноль|нуль один|одна два|две три четыре пять шесть семь восемь девять десять"),
    point: "и|целых|целая|целые|целых и|запятая|точка",
    miss: "промах|мимо",
    undo: "отмена|отменить|назад",
    innerTen: "внутренняя десятка",
    ringNouns: { 7: "семёрка", 8: "восьмёрка", 9: "девятка", 10: "десятка" },
    tenthsUnits: "десятых|десятая|десятые",
  },
  hi: {
    numbers: list(
      "शून्य|ज़ीरो एक|वन दो|टू तीन|थ्री चार|फ़ोर पाँच|फ़ाइव छह|छः|छे|छ|सिक्स सात|सेवन आठ|एट नौ|नाइन दस|टेन",
    ).map((words, value) => `${words}|${ENGLISH_NUMBERS[value]}`),
    point: "दशमलव|पॉइंट|प्वाइंट|पाइंट|point",
    miss: "मिस|चूक|miss",
    undo: "वापस|हटाओ|अनडू|undo",
    innerTen: "इनर टेन|inner ten",
  },
  zh: {
    numbers: list("零|〇 一|幺 二|两|兩 三 四 五 六 七 八 九 十"),
    point: "点|點",
    miss: "脱靶",
    undo: "撤销|删除",
    innerTen: "内十|内10",
    units: "环|環",
    teensFrom: 1,
    eastAsian: true,
  },
  ja: {
    numbers: list(
      "ゼロ|〇|零|れい|ぜろ 一|いち|いっ 二|に 三|さん 四|よん|し 五|ご 六|ろく 七|なな|しち 八|はち|はっ 九|きゅう|く 十|じゅう|じゅっ|じっ",
    ),
    point: "点|・|てん|テン",
    miss: "ミス|外れ|はずれ",
    undo: "取り消し|取消|とりけし|戻る",
    innerTen: "インナーテン",
    units: "点|てん",
    teensFrom: 1,
    eastAsian: true,
  },
  ko: {
    numbers: list(
      "영|공 일|하나 이|둘 삼|셋 사|넷 오|다섯 육|륙|여섯 칠|일곱 팔|여덟 구|아홉 십|열",
    ),
    point: "점|쩜",
    miss: "빗나감|미스",
    undo: "취소|되돌리기",
    innerTen: "이너텐|이너 텐",
    units: "점",
    teensFrom: 1,
    eastAsian: true,
  },
  sv: {
    numbers: list("noll ett|en två tre fyra fem sex sju åtta nio tio"),
    point: "komma|punkt|och",
    miss: "bom|miss",
    undo: "ångra|radera",
    innerTen: "innertia|inner tia",
    ringNouns: { 7: "sjua", 9: "nia", 10: "tia" },
    articles: "en",
  },
  nb: {
    numbers: list("null én|ett to tre fire fem seks sju|syv åtte ni ti"),
    point: "komma|punktum",
    miss: "bom",
    undo: "angre|slett",
    innerTen: "innertier|inner tier",
    ringNouns: { 7: "sjuer", 8: "åtter", 9: "nier", 10: "tier" },
    articles: "en",
  },
};

const usual = (words = ""): string => words.replace(/\|.*/, "");

export type Examples = Record<"decimal" | "wholeRings" | "innerTen" | "miss" | "undo", string>;

/** One call of each kind, to show what can be said. */
export const examplesOf = (language: Language): Examples => {
  const { numbers, point, innerTen, miss, undo, eastAsian } = VOCABULARIES[language];
  return {
    decimal: [numbers[9], point, numbers[4]].map(usual).join(eastAsian ? "" : " "),
    wholeRings: usual(numbers[9]),
    innerTen: usual(innerTen),
    miss: usual(miss),
    undo: usual(undo),
  };
};

/** The words that a recogniser is told to expect. */
export const hintsOf = (language: Language): string[] => {
  const { numbers, point, innerTen, miss, undo } = VOCABULARIES[language];
  return [...numbers, point, innerTen, miss, undo].map(usual);
};
