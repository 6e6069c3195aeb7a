import { check } from '@utility-account/rules/schemas/check.js';
import { useFormik } from 'formik';
import { useRef, useState } from 'react';
import { useOnline } from '../api/online';
import { announce } from '../device/announce';
import { useLanguage } from '../i18n/language';

/**
 * Formik over one of the rules' yup schemas. `onSubmit` gets the cleaned values; if it throws,
 * the server's field errors go under their fields and anything else becomes `failure`.
 * `submit()` runs once at a time, and not offline unless the form `worksOffline`.
 */
export function useForm({ schema, context, initialValues, onSubmit, worksOffline = false }) {
  const language = useLanguage();
  const canSubmit = useOnline() || worksOffline;
  const inputs = useRef(new Map());
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [refused, setRefused] = useState(null);
  const formik = useFormik({
    initialValues,
    onSubmit,
    validate: (values) => check(schema, values, context).problems ?? {},
  });
  const names = Object.keys(initialValues);

  function pointAtFirst(messages) {
    const name = names.find((each) => messages[each]);
    inputs.current.get(name)?.focus();
    if (name) announce(messages[name][language] ?? messages[name]);
  }

  /** `changes` are values set in the same tap, which Formik has not rendered yet. */
  async function submit(changes) {
    if (isRunning.current || !canSubmit) return;
    const typed = { ...formik.values, ...changes };
    const { values, problems } = check(schema, typed, context);
    setRefused(null);
    if (changes) formik.setValues(typed);
    if (problems) {
      formik.setErrors(problems);
      formik.setTouched(Object.fromEntries(names.map((name) => [name, true])), false);
      pointAtFirst(problems);
      return;
    }
    isRunning.current = true;
    setIsBusy(true);
    try {
      await onSubmit(values);
    } catch (error) {
      setRefused({ error, typed });
      pointAtFirst(error.fields ?? {});
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  /** The server's word on a field holds until that field is changed. */
  const refusalOf = (name) =>
    refused?.typed[name] === formik.values[name] ? refused?.error.fields?.[name] : undefined;

  const belongsToField = names.some((name) => refused?.error.fields?.[name]);
  return {
    values: formik.values,
    isDirty: formik.dirty,
    isBusy,
    canSubmit,
    failure: belongsToField ? undefined : refused?.error,
    submit,
    reset: () => (setRefused(null), formik.resetForm()),
    setValue: (name, value) => formik.setFieldValue(name, value),
    /** Lets a field's error show. */
    touch: (name) => formik.setFieldTouched(name, true, false),
    errorOf: (name) =>
      refusalOf(name) ?? (formik.touched[name] ? formik.errors[name]?.[language] : undefined),
    register: (name, input) => void inputs.current.set(name, input),
    focus: (name) => inputs.current.get(name)?.focus(),
  };
}
