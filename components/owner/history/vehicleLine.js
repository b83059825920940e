import { formatPlate } from '../../../domain/plate.js';

export const vehicleLine = ({ make, model, plate }) => `${make} ${model} · ${formatPlate(plate)}`;
