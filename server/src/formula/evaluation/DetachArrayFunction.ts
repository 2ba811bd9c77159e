import { ArrayValueObject, BaseFunction, type BaseValueObject } from '@univerjs/engine-formula';

export const DETACH_ARRAY_NAME = 'DETACH_ARRAY';

/**
 * Returns its argument without the sheet position that the engine records on a computed array,
 * and that some of its functions use for implicit intersection even in a dynamic array formula.
 */
export class DetachArrayFunction extends BaseFunction {
  override minParams = 1;
  override maxParams = 1;

  override calculate(value: BaseValueObject): BaseValueObject {
    if (!(value instanceof ArrayValueObject)) return value;
    return ArrayValueObject.create({
      calculateValueList: value.getArrayValue(),
      rowCount: value.getRowCount(),
      columnCount: value.getColumnCount(),
      unitId: '',
      sheetId: '',
      row: -1,
      column: -1,
    });
  }
}
