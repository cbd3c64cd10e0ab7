import ts from "typescript";

const OPERATORS = {
  "<": ["<=", ">="],
  "<=": ["<", ">"],
  ">": [">=", "<="],
  ">=": [">", "<"],
  "===": ["!=="],
  "!==": ["==="],
  "+": ["-"],
  "-": ["+"],
  "*": ["/"],
  "/": ["*"],
  "%": ["*"],
};
const METHODS = new Map([
  ["min", "max"],
  ["max", "min"],
  ["floor", "ceil"],
  ["ceil", "floor"],
  ["round", "floor"],
  ["some", "every"],
  ["every", "some"],
]);
const LEFT_OUT = ["filter", "slice", "sort", "reverse", "trim", "toLowerCase", "where"];

const methodOf = (node) =>
  ts.isCallExpression(node) && ts.isPropertyAccessExpression(node.expression)
    ? node.expression.name.text
    : undefined;

const isCondition = (node) =>
  (ts.isIfStatement(node.parent) && node.parent.expression === node) ||
  (ts.isConditionalExpression(node.parent) && node.parent.condition === node);

const slipsOfOperator = (node) => {
  const [left, operator, right] = [node.left, node.operatorToken, node.right].map((part) =>
    part.getText(),
  );
  if (operator === "&&" || operator === "||") return [left, right];
  if (operator === "??") return [right];
  return (OPERATORS[operator] ?? []).map((other) => `${left} ${other} ${right}`);
};

const slipsOfCall = (node) => {
  const method = methodOf(node);
  if (!method || ts.isOptionalChain(node)) return [];
  const receiver = node.expression.expression.getText();
  if (LEFT_OUT.includes(method)) return [receiver];
  const values = node.arguments.map((value) => value.getText()).join(", ");
  return METHODS.has(method) ? [`${receiver}.${METHODS.get(method)}(${values})`] : [];
};

/** The wrong expressions that could stand in this one's place. */
const slipsOf = (node) => {
  if (ts.isExpressionStatement(node.parent))
    return node.getText().startsWith("super(") ? [] : ["undefined"];
  if (ts.isBinaryExpression(node)) return slipsOfOperator(node);
  if (ts.isPrefixUnaryExpression(node)) return [node.operand.getText()];
  if (ts.isNumericLiteral(node) && node.parent.name !== node) return [`${Number(node.text) + 1}`];
  if (node.kind === ts.SyntaxKind.TrueKeyword) return ["false"];
  if (node.kind === ts.SyntaxKind.FalseKeyword) return ["true"];
  return slipsOfCall(node);
};

/** The truth value, if any, at which the slip makes no difference. Tests that meet no other are not run. */
const harmlessAt = (node, to) => {
  if (!isCondition(node)) return undefined;
  if (to === "true" || to === "false") return to === "true";
  return node.operatorToken?.getText() === "||" ? false : undefined;
};

const decidesRefusal = (node) =>
  ts.isIfStatement(node.parent ?? node) &&
  isCondition(node) &&
  /\bthrow\b/.test(node.parent.thenStatement.getText());

/** A condition that refuses, a call of a check or lock, or a query's limit to one user or club. */
const isGuard = (node) =>
  ts.findAncestor(node, decidesRefusal) !== undefined ||
  (ts.isExpressionStatement(node.parent) &&
    /^(await )?(require|check|found|lock|spend)\w*\(/.test(node.getText())) ||
  (methodOf(node) === "where" && /(user|club|coach|owner)Id"/.test(node.arguments[0].getText()));

/** Every mutant of a file: one expression, and what replaces it. */
export const findMutants = (file, text, guardsOnly) => {
  const source = ts.createSourceFile(file, text, ts.ScriptTarget.Latest, true);
  const lines = text.split("\n");
  const mutants = [];
  const visit = (node) => {
    if (ts.isTypeNode(node)) return;
    const [start, end, from] = [node.getStart(), node.getEnd(), node.getText()];
    const { line, character } = source.getLineAndCharacterOfPosition(start);
    const slips = new Set([...(isCondition(node) ? ["true", "false"] : []), ...slipsOf(node)]);
    for (const to of slips) {
      // The key has no line number, so that a sample outlives changes elsewhere in the file.
      const key = [file, lines[line], character, from, to].join("|");
      const harmless = harmlessAt(node, to);
      if (!guardsOnly || isGuard(node))
        mutants.push({ key, file, line: line + 1, start, end, from, to, harmless });
    }
    ts.forEachChild(node, visit);
  };
  ts.forEachChild(source, visit);
  return mutants;
};

/** The text with all these mutants in it, each behind a switch, so that it is compiled only once. */
export const withSwitches = (text, mutants) => {
  const pieces = text.split("");
  // The innermost go in first.
  for (const { id, start, end, to, harmless } of mutants.toSorted((a, b) => a.end - b.end)) {
    // Where the value does not matter, the note comes first, since the expression may throw.
    const noted =
      harmless === undefined ? `(reachMutant(${id}),` : `reachMutant(${id}, ${harmless},`;
    pieces[start] = `(isMutant(${id}) ? (${to}) : ${noted} ${pieces[start]}`;
    pieces[end - 1] += "))";
  }
  return pieces.join("");
};
