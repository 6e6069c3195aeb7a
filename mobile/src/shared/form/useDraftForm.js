import { useEffect, useState } from 'react';
import { useStage } from '../profiles/hooks';
import { useForm } from './useForm';

// In memory only, and gone with the stage, so that no draft follows a switch of profile.
const drafts = new WeakMap();

export const setDraft = (stage, name, values) =>
  void drafts.set(stage, { ...drafts.get(stage), [name]: values });

/** A `useForm` that is found as it was left when its screen is opened again. */
export function useDraftForm(name, { initialValues, ...options }) {
  const stage = useStage();
  const [draft] = useState(() => drafts.get(stage)?.[name]);
  const form = useForm({ ...options, initialValues: draft ?? initialValues });
  useEffect(() => setDraft(stage, name, form.values), [stage, name, form.values]);
  return form;
}
