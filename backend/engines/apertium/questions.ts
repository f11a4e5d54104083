const INVERTED =
  /^((?:where|when|why|what|how(?: much| many| long)?) )?(can|could|must|should|will) (I|we|you|he|she|it|they)\b/i;

/** Spanish may ask in the order of a statement, and Apertium's rules for English know no other. */
export function inStatementOrder(english: string): string {
  const statement = english
    .replace(
      INVERTED,
      (_, opening: string = '', modal: string, subject: string) =>
        `${opening}${subject} ${modal.toLowerCase()}`,
    )
    .replace(/^(is|are) there\b/i, (_, verb: string) => `there ${verb.toLowerCase()}`)
    .replace(/^does (?=(?:the|this|that|my|your|our) )/i, '');
  return statement === english ? english : statement.replace(/^./, (first) => first.toUpperCase());
}
