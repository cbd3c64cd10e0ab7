import type { Language } from "../../validation/basics";

/** In each string, `|` separates words that mean the same. The first is the usual one. */
export type Vocabulary = {
  /** 0 to 10, in order. */
  numbers: string[];
  point: string;
  miss: string;
  /** A recogniser hears a phrase better than one short word, so a phrase comes first. */
  undo: string;
  innerTen: string;
  correction: string;
  yes: string;
  no: string;
  /** Hesitations, which mean nothing. */
  fillers: string;
  /** What a recogniser may write for a number. They are logged only beside another number. */
  soundAlikes?: Record<number, string>;
  /** Numbers above ten, which may be a ring and its tenth run together, or a series total. */
  largeNumbers?: Record<number, string>;
  /** Nouns such as "a niner". They are never a tenth, and a number before one would count them. */
  ringNouns?: Record<number, string>;
  /** "A", as in "a nine". Most are also the number one. */
  articles?: string;
  /** May follow a score, as "rings" does. */
  units?: string;
  /** "Tenths": after a decimal, or after a lone digit for a score under 1. */
  tenthsUnits?: string;
  /** "And a half", beside a ring. */
  half?: string;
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
    undo: "take it back|take that back|scratch that|undo|delete",
    innerTen: "inner ten|inner 10|in a ten|in a 10|in her ten|in her 10|in or ten|in our ten|ex",
    correction: "correction|make that",
    yes: "yes|yes please|confirm",
    no: "no",
    fillers: "uh|um|er|erm|ah|okay|ok",
    soundAlikes: {
      0: "oh|o",
      1: "won",
      2: "to|too",
      3: "tree|free",
      4: "for|fore",
      8: "ate|a|eighth",
      9: "line|mine|ninth",
    },
    articles: "a",
    largeNumbers: {
      20: "twenty",
      30: "thirty",
      40: "forty",
      50: "fifty",
      60: "sixty",
      70: "seventy",
      80: "eighty",
      90: "ninety",
    },
  },
  de: {
    numbers: list("null eins zwei|zwo drei vier fünf|fuenf sechs sieben acht neun zehn"),
    point: "Komma|Punkt",
    miss: "Fehlschuss|Fehlschuß|Fahrkarte|daneben",
    undo: "rückgängig|zurück|löschen",
    innerTen: "Innenzehn|Innenzehner|innen zehn|innen 10",
    correction: "Korrektur|korrigiere",
    yes: "ja",
    no: "nein",
    fillers: "äh|ähm|also|okay|ok",
    ringNouns: {
      5: "Fünfer|5er",
      6: "Sechser|6er",
      7: "Siebener|7er",
      8: "Achter|8er",
      9: "Neuner|9er",
      10: "Zehner|10er",
    },
    articles: "ein|eine",
    units: "Ringe",
  },
  fr: {
    numbers: list("zéro un|une deux trois quatre cinq six sept huit neuf dix"),
    point: "virgule|point",
    miss: "manqué|raté",
    undo: "annuler|annule|annulez|effacer",
    innerTen: "mouche|dix mouche|10 mouche",
    correction: "correction|je corrige",
    yes: "oui",
    no: "non",
    fillers: "euh|alors|bon|okay|ok",
    soundAlikes: { 2: "de", 7: "cette|set" },
    articles: "un|une",
    units: "points",
    half: "et demi",
    teensFrom: 7,
  },
  es: {
    numbers: list("cero uno|un|una dos tres cuatro cinco seis siete ocho nueve diez"),
    point: "coma|punto|con",
    miss: "fallo|fuera",
    undo: "deshacer|borrar",
    innerTen: "diez interior|10 interior",
    correction: "corrección|corrijo",
    yes: "sí",
    no: "no",
    fillers: "eh|em|vale|bueno|okay|ok",
    articles: "un|una",
    units: "puntos",
    half: "y medio",
  },
  it: {
    numbers: list("zero uno|un due tre quattro cinque sei sette otto nove dieci"),
    point: "virgola|punto|e",
    miss: "mancato|fuori",
    undo: "annulla|cancella",
    innerTen: "mouche|dieci mouche|10 mouche|dieci interno|10 interno",
    correction: "correzione|correggo",
    yes: "sì",
    no: "no",
    fillers: "ehm|allora|okay|ok",
    articles: "un",
    units: "punti",
    half: "e mezzo",
  },
  pt: {
    numbers: list("zero um|uma dois|duas três quatro cinco seis|meia sete oito nove dez"),
    point: "vírgula|ponto",
    miss: "errei|fora",
    undo: "desfazer|apagar",
    innerTen: "dez interior|10 interior",
    correction: "correção|corrigindo",
    yes: "sim",
    no: "não",
    fillers: "ahn|hum|então|okay|ok",
    articles: "um|uma",
    units: "pontos",
    half: "e meio",
  },
  pl: {
    numbers: list("zero jeden dwa trzy cztery pięć sześć siedem osiem dziewięć dziesięć"),
    point: "przecinek|kropka|i",
    miss: "pudło",
    undo: "cofnij|usuń",
    innerTen: "dziesiątka wewnętrzna|wewnętrzna dziesiątka",
    correction: "poprawka|korekta",
    yes: "tak",
    no: "nie",
    fillers: "yyy|eee|dobra|okej|ok",
    ringNouns: {
      5: "piątka",
      6: "szóstka",
      7: "siódemka",
      8: "ósemka",
      9: "dziewiątka",
      10: "dziesiątka|dycha",
    },
    units: "punktów",
    half: "i pół",
  },
  tr: {
    numbers: list("sıfır bir iki üç dört beş altı yedi sekiz dokuz on"),
    point: "virgül|nokta",
    miss: "ıska|karavana",
    undo: "geri al|sil",
    innerTen: "iç on|iç 10",
    correction: "düzeltme|düzelt",
    yes: "evet",
    no: "hayır",
    fillers: "ee|şey|tamam|okey",
    articles: "bir",
    teensFrom: 1,
  },
  ru: {
    numbers: list("ноль|нуль один|одна два|две три четыре пять шесть семь восемь девять десять"),
    point: "и|целых|целая|целые|целых и|запятая|точка",
    miss: "промах|мимо",
    undo: "отмена|отменить|назад",
    innerTen: "внутренняя десятка",
    correction: "поправка|исправление",
    yes: "да",
    no: "нет",
    fillers: "э|эм|ну|так|окей",
    ringNouns: {
      5: "пятёрка",
      6: "шестёрка",
      7: "семёрка",
      8: "восьмёрка",
      9: "девятка",
      10: "десятка",
    },
    units: "очков",
    half: "с половиной",
    tenthsUnits: "десятых|десятая|десятые",
  },
  hi: {
    numbers: list(
      "शून्य|ज़ीरो एक|वन दो|टू तीन|थ्री चार|फ़ोर पाँच|फ़ाइव छह|छः|छे|छ|सिक्स सात|सेवन आठ|एट नौ|नाइन दस|टेन",
    ).map((words, value) => `${words}|${ENGLISH_NUMBERS[value]}`),
    point: "दशमलव|पॉइंट|प्वाइंट|पाइंट|point",
    miss: "मिस|चूक|miss",
    undo: "वापस|हटाओ|अनडू|undo",
    innerTen: "इनर टेन|इनर 10|inner ten",
    correction: "सुधार|करेक्शन|correction",
    yes: "हाँ|जी हाँ|yes",
    no: "नहीं|no",
    fillers: "उम|अच्छा|ओके|okay|ok",
    half: "साढ़े",
  },
  zh: {
    numbers: list("零|〇 一|幺 二 三 四 五 六 七 八 九 十"),
    point: "点|點",
    miss: "脱靶",
    undo: "撤销|删除",
    innerTen: "内十|内10",
    correction: "更正|改成",
    yes: "是的|是|对|确认",
    no: "不是|不|不对",
    fillers: "嗯|呃|那个|好",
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
    correction: "訂正|ていせい|修正",
    yes: "はい",
    no: "いいえ",
    fillers: "えー|えっと|ええと|あの|オーケー",
    units: "点|てん|です|点です",
    teensFrom: 1,
    eastAsian: true,
  },
  ko: {
    numbers: list(
      "영|공 일|하나 이|둘 삼|셋 사|넷 오|다섯 육|륙|여섯 칠|일곱 팔|여덟 구|아홉 십|열|텐",
    ),
    point: "점|쩜",
    miss: "빗나감|미스",
    undo: "취소|되돌리기",
    innerTen: "이너텐|이너 텐",
    correction: "정정|수정",
    yes: "네|예",
    no: "아니요|아니",
    fillers: "어|음|오케이",
    units: "점|입니다|점입니다",
    teensFrom: 1,
    eastAsian: true,
  },
  sv: {
    numbers: list("noll ett|en två tre fyra fem sex sju åtta nio tio"),
    point: "komma|punkt|och",
    miss: "bom|miss",
    undo: "ångra|radera",
    innerTen: "innertia|inner tia",
    correction: "rättelse|rättning",
    yes: "ja",
    no: "nej",
    fillers: "eh|öh|okej|ok",
    ringNouns: { 7: "sjua", 9: "nia", 10: "tia" },
    articles: "en",
  },
  nb: {
    numbers: list("null én|ett to tre fire fem seks sju|syv åtte ni ti"),
    point: "komma|punktum",
    miss: "bom",
    undo: "angre|slett",
    innerTen: "innertier|inner tier",
    correction: "rettelse|korreksjon",
    yes: "ja",
    no: "nei",
    fillers: "eh|øh|okei|ok",
    ringNouns: { 7: "sjuer", 8: "åtter", 9: "nier", 10: "tier" },
    articles: "en",
  },
};
