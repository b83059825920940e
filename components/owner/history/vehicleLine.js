import { formatPlate } from '../../../domain/plate.js';

export const vehicleLine = ({ make, model, plate }) => `${formatPlate(plate)} · ${make} ${model}`;
