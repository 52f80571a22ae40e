import { configure } from 'arktype/config';

// Deleting undeclared keys keeps a selected column such as passwordHash out of every response.
configure({ onUndeclaredKey: 'delete', exactOptionalPropertyTypes: false });
