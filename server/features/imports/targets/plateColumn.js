import { isPlate } from '../read/cells.js';

export const PLATE_HEADING =
  /^(?:(?:vehicle |car |licen[cs]e |number )?(?:plates?|reg|regn|registration)(?: number| no| num| mark)?|(?:vehicle|car|bus|truck) (?:number|no)|(?:namba|nambari|na|no) (?:ya |za )?(?:gari|usajili|pikipiki|bajaji|chombo)(?: wa gari)?|usajili)$/;

/** Under these stands a plate as often as a name such as "Harrier". */
export const VEHICLE_HEADING = /^(?:vehicles?|cars?|bus|truck|gari|magari|chombo|pikipiki|bajaji)$/;

export const holdsPlates = (values) => values.some(isPlate);
