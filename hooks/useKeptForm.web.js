// Only the phone app keeps a form behind the camera; see its twin.
export { useState as useKeptState } from 'react';

export function useReturnToForm() {}

export const useKeptForm = () => (pick) => pick();
