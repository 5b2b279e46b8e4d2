import type { z } from 'zod';

import { formatCount } from '@/utils/text';

import { getMessageForCode } from './index';

const REQUIRED_MESSAGE = 'Completa este campo.';

function describeBound(origin: string, bound: number, isMinimum: boolean): string {
  const quantifier = isMinimum ? 'al menos' : 'como máximo';
  if (origin === 'string')
    return `Escribe ${quantifier} ${formatCount(bound, 'carácter', 'caracteres')}.`;
  if (origin === 'array') return `Agrega ${quantifier} ${bound}.`;
  return `El valor ${isMinimum ? 'mínimo' : 'máximo'} es ${bound}.`;
}

/** The Spanish text for an issue raised by a contract's schema. */
export function getValidationMessage(issue: z.core.$ZodRawIssue): string {
  const ruleCode =
    issue.code === 'custom' ? (issue.params as { code?: string } | undefined)?.code : undefined;
  if (ruleCode && ruleCode !== 'invalid_input') return getMessageForCode(ruleCode);
  if (issue.input === undefined || issue.input === null || issue.input === '')
    return REQUIRED_MESSAGE;
  if (issue.code === 'too_small' && !issue.exact)
    return describeBound(issue.origin, Number(issue.minimum), true);
  if (issue.code === 'too_big') return describeBound(issue.origin, Number(issue.maximum), false);
  if (issue.code === 'invalid_format' && issue.format === 'email') {
    return 'Escribe un correo como nombre@correo.com.';
  }
  return issue.code === 'too_small' ? REQUIRED_MESSAGE : 'Revisa este dato.';
}
