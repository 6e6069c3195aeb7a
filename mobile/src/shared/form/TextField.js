import { useId, useState } from 'react';
import { TextInput, View } from 'react-native';
import { radius, space, TOUCH_TARGET } from '../theme/palette';
import { themedStyles, useColors } from '../theme/styles';
import { Field } from './Field';

/**
 * The field `name` of a `useForm`. The return key moves to the field named `next`, or submits.
 * `trailing` sits inside the outline, children below it, and other props go to the TextInput.
 */
export function TextField(props) {
  const { form, name, label, hint, next, trailing, style, onChangeText, children, ...input } =
    props;
  const styles = useStyles();
  const colors = useColors();
  const noteId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const error = form.errorOf(name);
  const edge = error ? colors.tones.bad.ink : isFocused && colors.accent;
  const ring = isFocused && { boxShadow: `0 0 0 1px ${edge}` };

  return (
    <Field label={label} hint={hint} error={error} noteId={noteId}>
      <View style={[styles.outline, edge && { borderColor: edge }, ring]}>
        <TextInput
          ref={(element) => form.register(name, element)}
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          accessibilityHint={error ?? hint}
          value={form.values[name]}
          onChangeText={(text) => {
            form.setValue(name, text);
            onChangeText?.(text);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            // Passing through an empty field is no mistake yet.
            if (form.values[name]) form.touch(name);
          }}
          enterKeyHint={next ? 'next' : 'done'}
          submitBehavior="submit"
          blurOnSubmit={false}
          onSubmitEditing={() => (next ? form.focus(next) : form.submit())}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          style={[styles.input, style]}
          {...input}
        />
        {trailing}
      </View>
      {children}
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.field,
    backgroundColor: colors.page,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.m,
    fontSize: 16,
    color: colors.text,
    // The outline around the field shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
