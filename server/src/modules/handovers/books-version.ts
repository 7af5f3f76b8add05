import { ConflictError } from '../../common/errors.ts';

/** A version is the id of the building's last audit entry. */
export function assertBooksVersion(expectedVersion: number, currentVersion: number): void {
  if (expectedVersion !== currentVersion) {
    throw new ConflictError(
      'handover_books_changed',
      `Expected booksVersion ${expectedVersion}, the current one is ${currentVersion}`,
    );
  }
}
