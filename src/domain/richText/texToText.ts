function parseTable(entries: string): Map<string, string> {
  return new Map(entries.split(/\s+/).map(entry => [entry.slice(0, -1), entry.slice(-1)]));
}

/** Each entry is a command's name, followed by the one character that it stands for. */
const SYMBOLS = parseTable(`alphaα betaβ gammaγ deltaδ epsilonε varepsilonε zetaζ etaη thetaθ iotaι
  kappaκ lambdaλ muμ nuν xiξ piπ rhoρ sigmaσ tauτ phiφ varphiφ chiχ psiψ omegaω GammaΓ DeltaΔ ThetaΘ
  LambdaΛ PiΠ SigmaΣ PhiΦ PsiΨ OmegaΩ infty∞ to→ rightarrow→ leftarrow← Rightarrow⇒ implies⇒ iff⇔
  Leftrightarrow⇔ mapsto↦ le≤ leq≤ ge≥ geq≥ lt< gt> ne≠ neq≠ approx≈ equiv≡ sim∼ pm± mp∓ times× cdot·
  div÷ circ∘ int∫ iint∬ oint∮ sum∑ prod∏ partial∂ nabla∇ in∈ notin∉ subset⊂ subseteq⊆ cup∪ cap∩
  emptyset∅ setminus∖ forall∀ exists∃ neg¬ land∧ wedge∧ lor∨ vee∨ angle∠ perp⊥ prime′ ldots… dots…
  cdots⋯ mid| vert| lvert| rvert| langle⟨ rangle⟩ lfloor⌊ rfloor⌋ lceil⌈ rceil⌉ \\;`);
const SCRIPT_CHARACTERS = {
  '^': parseTable('0⁰ 1¹ 2² 3³ 4⁴ 5⁵ 6⁶ 7⁷ 8⁸ 9⁹ +⁺ -⁻ nⁿ xˣ ∘° ′′'),
  _: parseTable('0₀ 1₁ 2₂ 3₃ 4₄ 5₅ 6₆ 7₇ 8₈ 9₉ +₊ -₋'),
};
const TOKEN = /\\(?:begin|end)\{[^{}]*\}|\\[a-zA-Z]+|\\?[^]/g;
const SILENT_COMMAND =
  /^(left|right|[bB]igg?[lr]?|(display|text)style|limits|math\w+|text\w*|operatorname|boldsymbol|boxed|mbox|ce|!)$/;
const SPACE_COMMAND = /^([,;:\s]|q?quad|hline)$/;
const MAX_GROUP_DEPTH = 50;

function parenthesize(text: string): string {
  return /[\s+\-/·×→=,]|\w[a-zα-ω√]/i.test(text) ? `(${text})` : text;
}

/** Uses Unicode's raised or lowered characters when it has all of them. */
export function formatScript(operator: '^' | '_', text: string): string {
  const characters = [...text].map(character => SCRIPT_CHARACTERS[operator].get(character));
  return characters.includes(undefined) ? operator + parenthesize(text) : characters.join('');
}

/** Approximates `tex` on one line of Unicode text: `\frac{x^2}{2}` becomes "x²/2". */
export function texToText(tex: string): string {
  const tokens = tex.match(TOKEN) ?? [];
  let index = 0;

  function readArgument(depth: number): string {
    while (tokens[index] === ' ') index++;
    return readToken(depth + 1).trim();
  }

  function readGroup(closingToken: string | undefined, depth: number): string {
    let text = '';
    while (index < tokens.length && tokens[index] !== closingToken) text += readToken(depth + 1);
    index++;
    return text;
  }

  function readFraction(depth: number): string {
    const fraction = `${parenthesize(readArgument(depth))}/${parenthesize(readArgument(depth))}`;
    return /^[\w(]/.test(tokens[index] ?? '') ? `(${fraction})` : fraction;
  }

  function readCommand(name: string, depth: number): string {
    if (/^[dtc]?frac$/.test(name)) {
      return readFraction(depth);
    }
    if (name === 'sqrt') {
      const degree = tokens[index] === '[' ? readGroup(']', depth).slice(1) : '';
      return `${formatScript('^', degree)}√${parenthesize(readArgument(depth))}`;
    }
    if (name.startsWith('begin{')) return '[';
    if (name.startsWith('end{')) return ']';
    if (SILENT_COMMAND.test(name)) return '';
    if (SPACE_COMMAND.test(name)) return ' ';
    const symbol = SYMBOLS.get(name);
    if (symbol || name.length <= 1) return symbol ?? name;
    return tokens[index] === '{' ? ` ${name}(${readArgument(depth)})` : ` ${name}`;
  }

  function readToken(depth: number): string {
    const token = tokens[index++] ?? '';
    if (depth > MAX_GROUP_DEPTH) return token;
    if (token === '{') return readGroup('}', depth);
    if (token === '^' || token === '_') return formatScript(token, readArgument(depth));
    if (token === '&' || token === '~') return ' ';
    return token[0] === '\\' ? readCommand(token.slice(1), depth) : token;
  }

  return readGroup(undefined, 0).replace(/\s+/g, ' ').replaceAll('( ', '(').trim();
}
