import { EigenvalueDecomposition, Matrix as DenseMatrix } from 'ml-matrix';

import { selectEvenly } from '../../math/selectEvenly';
import { listRows, multiplyMatrices, stackRows, type Matrix } from '../matrix';

/** Below this fraction of the largest eigenvalue, an axis is single-precision rounding error. */
const MIN_RELATIVE_EIGENVALUE = 1e-6;

export interface PrincipalAxes {
  /** Orthonormal rows. */
  axes: Matrix;
  /** The sum of the squared coordinates of the input rows along each axis. */
  eigenvalues: number[];
}

/** Decomposes the Gram matrix of `rows`, so the time is cubic in the row count. */
async function decomposeRows(rows: Matrix): Promise<PrincipalAxes> {
  const gram = await multiplyMatrices(rows, rows, { transposeRight: true });
  const { realEigenvalues, eigenvectorMatrix } = new EigenvalueDecomposition(
    DenseMatrix.from1DArray(gram.rowCount, gram.columnCount, gram.values),
    { assumeSymmetric: true },
  );
  const minEigenvalue = Math.max(...realEigenvalues) * MIN_RELATIVE_EIGENVALUE;
  const components = realEigenvalues
    .map((eigenvalue, index) => ({ eigenvalue, eigenvector: eigenvectorMatrix.getColumn(index) }))
    .filter(({ eigenvalue }) => eigenvalue > minEigenvalue);
  const coefficients = components.map(({ eigenvalue, eigenvector }) =>
    Float32Array.from(eigenvector, (value) => value / Math.sqrt(eigenvalue)),
  );
  return {
    axes: await multiplyMatrices(stackRows(coefficients), rows),
    eigenvalues: components.map(({ eigenvalue }) => eigenvalue),
  };
}

/**
 * Approximates the leading principal axes of `rows`, which must not all be zero, by one step of
 * subspace iteration that starts from `maxAxisCount` of the rows.
 */
export async function findPrincipalAxes(
  rows: Matrix,
  maxAxisCount: number,
): Promise<PrincipalAxes> {
  if (rows.rowCount <= maxAxisCount) return decomposeRows(rows);
  const startRows = stackRows(selectEvenly(listRows(rows), maxAxisCount));
  const sketch = await multiplyMatrices(startRows, rows, { transposeRight: true });
  const { axes: basis } = await decomposeRows(sketch);
  return decomposeRows(await multiplyMatrices(basis, rows));
}
