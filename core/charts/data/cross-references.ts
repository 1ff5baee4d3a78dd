import type { Translate } from '../../i18n/locale';

/** An ancestor, a descendant or a union, any of which can repeat an earlier appearance. */
interface Appearance {
  repeatOf?: Appearance;
  unions?: Appearance[];
}

/** Numbers the appearances that later ones refer to with "see no. N". */
export class CrossReferences {
  private readonly numbers = new Map<Appearance, number>();

  constructor(
    appearances: readonly Appearance[],
    private readonly t: Translate,
  ) {
    const addNumber = ({ repeatOf }: Appearance): void => {
      if (repeatOf && !this.numbers.has(repeatOf))
        this.numbers.set(repeatOf, this.numbers.size + 1);
    };
    for (const appearance of appearances) {
      addNumber(appearance);
      appearance.unions?.forEach(addNumber);
    }
  }

  getNumber(appearance: Appearance): number | undefined {
    return this.numbers.get(appearance);
  }

  getMarker({ repeatOf }: Appearance): string | undefined {
    return repeatOf && this.t('charts:seeNumber', { number: this.numbers.get(repeatOf) });
  }
}
