/** Spanish alphabetical order: `Águilas`, `Nogales`, `Ñandúes`, `Osos`. Case makes no difference. */
export const compareNames = new Intl.Collator('es', { sensitivity: 'accent' }).compare;
