import type { Dependencies } from '../../src/dependencies.js';

/** Loads the sample unless the database already has it. The server is listening at `apiUrl`. */
export async function loadSampleData(_dependencies: Dependencies, _apiUrl: string): Promise<void> {}
