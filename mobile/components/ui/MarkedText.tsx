import { Fragment } from 'react';
import { Text as Span } from 'react-native';
import { matchRanges } from '@contract/rules/matcher';
import { useTheme } from '@/theme';

/** Marks a search's words. It goes inside a `Text`, or in a `ListRow`'s title or subtitle. */
export function MarkedText({ text, query }: { text: string; query: string }) {
  const { text: color, fill } = useTheme().tones.accent;
  const ranges = matchRanges(text, query);
  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={index}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <Span style={{ color, backgroundColor: fill, fontWeight: '700' }}>{text.slice(start, end)}</Span>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </>
  );
}
