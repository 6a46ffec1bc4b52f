import { AppError } from '../domain/errors.js';

/** A record is missing or malformed, so the operation cannot succeed until a manager corrects it. */
export class InvalidRecordError extends AppError {
  constructor(message) {
    super('landlord-data-invalid', message);
    this.name = 'InvalidRecordError';
  }
}

/** Returns `record`, which was read from `path`, or throws if it is null. */
export function requireRecord(record, path) {
  if (!record) throw new InvalidRecordError(`Document ${path} does not exist`);
  return record;
}

/** Throws if any of `fieldNames` is in the record's `invalidFields`. */
export function requireValidFields(collectionName, record, fieldNames) {
  const invalidNames = fieldNames.filter((name) => record.invalidFields.includes(name));
  if (invalidNames.length > 0) {
    throw new InvalidRecordError(
      `Document ${collectionName}/${record.id} has invalid ${invalidNames.join(', ')}`,
    );
  }
}
