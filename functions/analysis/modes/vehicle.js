import { ServerError } from '../../callable/ServerError.js';
import { ErrorCode } from '../../shared/errorCodes.js';
import { createVehicleResult } from '../../vin/createVehicleResult.js';
import { decodeVehicle } from '../../vin/decodeVehicle.js';
import { findPlateVin } from '../../vin/findPlateVin.js';
import { VEHICLE_INSTRUCTIONS, vehicleAnswerSchema } from '../../vin/vehicleAnswer.js';
import { optionalNameSchema } from '../answerSchemas.js';

export const vehicleMode = {
  maxImageCount: 1,
  instructions: [
    'Identify the vehicle in the photo.',
    'If the photo shows a 17-character VIN, copy it into vin and leave the details empty.',
    'Otherwise vin is null. A license plate number is not a VIN.',
    ...VEHICLE_INSTRUCTIONS,
  ],
  schema: vehicleAnswerSchema.extend({ vin: optionalNameSchema.nullable() }),
  createOutcome(answer, context) {
    const { lang } = context.data;
    const vin = findPlateVin(answer.vin ?? '');
    if (vin) {
      return decodeVehicle({ ...context, data: { lang, vin } });
    }
    if (answer.make === '') {
      throw new ServerError(ErrorCode.NOT_RECOGNIZED, 'The answer has no make and no valid vin');
    }
    return { result: createVehicleResult({ answer, vinDecode: null, lang }) };
  },
};
