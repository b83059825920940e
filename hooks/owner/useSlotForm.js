import { useZodForm } from '../useZodForm';

/** A form with a `slotStart`. A refused slot is dropped, and all else that was entered stays. */
export const useSlotForm = ({ onSubmit, ...options }) =>
  useZodForm({
    ...options,
    async onSubmit(values, form) {
      try {
        return await onSubmit(values);
      } catch (error) {
        if (error.fields?.slotStart) form.setValue('slotStart', null);
        throw error;
      }
    },
  });
