import { randomUUID } from 'node:crypto';
import { append, groupBy } from '@chalkweek/contract/collections';
import { tidy } from '../read/table';

interface Named {
  id: string;
  name: string;
}

/** What is left of a name without the ways in which people type it differently. */
export const nameKey = (name: string) =>
  tidy(name)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/\.$/, '');

/** Finds the rows of one of a school's lists by name, and adds to the list those that it lacks. */
export class Register<Row extends Named> {
  readonly added: Row[] = [];
  private readonly byName: Map<string, Row[]>;

  constructor(
    private readonly rows: Row[],
    private readonly complete: (named: Named) => Row,
  ) {
    this.byName = groupBy(rows, row => nameKey(row.name));
  }

  has(name: string) {
    return this.byName.has(nameKey(name));
  }

  /** Gives nothing if the name could mean several rows. */
  findOrAdd(name: string): Row | undefined {
    const alike = this.byName.get(nameKey(name));
    if (!alike) return this.add(name);
    const meant =
      alike.length > 1 ? alike.filter(row => row.name === name) : alike;
    return meant.length === 1 ? meant[0] : undefined;
  }

  private add(name: string) {
    const row = this.complete({ id: randomUUID(), name });
    append(this.byName, nameKey(name), row);
    this.rows.push(row);
    this.added.push(row);
    return row;
  }
}
