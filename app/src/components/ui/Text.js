import { Text as PaperText } from 'react-native-paper';
import { type } from '../../styles/theme';

/** Text in one of the theme's `kind`s. A `level` makes it a heading. */
export function Text({ kind = 'body', color, level, style, ...rest }) {
  return (
    <PaperText
      role={level && 'heading'}
      aria-level={level}
      style={[type[kind], color && { color }, style]}
      {...rest}
    />
  );
}
