import type { AttributeDefinition } from '../../../database/schema/assets.js';
import type { UserContext } from '../../auth/sessionUser.js';
import { BusinessRuleError } from '../../sync/errors.js';
import { classificationRecordType } from '../classifications.js';
import type { Attribute } from '../schemas.js';

const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;

function findViolation(
  { name, value }: Attribute,
  definition: AttributeDefinition | undefined,
): string | null {
  if (!definition) return `${name} is not an attribute of this classification.`;
  if (definition.type === 'number' && !DECIMAL_PATTERN.test(value))
    return `${name} must be a number.`;
  if (definition.type === 'list' && !definition.domainValues.includes(value)) {
    return `${name} must be one of: ${definition.domainValues.join(', ')}.`;
  }
  return null;
}

/** Rejects the transaction unless the classification exists and allows each of `attributes`. */
export async function assertValidAttributes(
  context: UserContext,
  { classification: id, attributes }: { classification: string | null; attributes: Attribute[] },
): Promise<void> {
  const [classification] = id ? await classificationRecordType.loadRecords(context, [id]) : [];
  if (id && !classification) {
    throw new BusinessRuleError('notFound', `Classification ${id} was not found.`);
  }
  for (const attribute of attributes) {
    const definition = classification?.attributes.find(({ name }) => name === attribute.name);
    const violation = findViolation(attribute, definition);
    if (violation) throw new BusinessRuleError('invalidAttribute', violation);
  }
}
