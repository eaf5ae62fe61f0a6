import { quote } from '../../inputError';

/** Something wrong with one value or row. The rest of the file may well be sound. */
export class Flaw {
  constructor(
    readonly subject: string,
    readonly text: string,
    readonly problem: string,
  ) {}

  toString(): string {
    return `the ${this.subject} ${this.text && `${quote(this.text)} `}${this.problem}`;
  }
}

export interface FlawGroup {
  count: number;
  /** The first of them: "line 7: the time is missing". */
  first: string;
}

/** Counts flaws by kind, so that a million bad rows make one message. */
export class Flaws {
  private readonly groups = new Map<string, FlawGroup>();

  add(flaw: Flaw, line: number): void {
    const kind = `${flaw.subject} ${flaw.problem}`;
    const group = this.groups.get(kind);
    if (group) group.count += 1;
    else this.groups.set(kind, { count: 1, first: `line ${line}: ${flaw.toString()}` });
  }

  get commonestFirst(): FlawGroup[] {
    return [...this.groups.values()].sort((a, b) => b.count - a.count);
  }
}
