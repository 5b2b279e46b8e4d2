import { openURL } from 'expo-linking';
import { tokenize } from 'linkifyjs';
import { type GestureResponderEvent, Platform } from 'react-native';

import { openPath } from '@/navigation/open-path';

import { Text, type TextProps } from './Text';

/** A link within a sentence. An `href` that starts with a slash is an app path. */
export function InlineLink({ href, ...textProps }: TextProps & { href: string }) {
  const isAppPath = href.startsWith('/');

  function openLink(event: GestureResponderEvent) {
    if (isAppPath) {
      event.preventDefault();
      openPath(href);
    } else if (Platform.OS !== 'web') {
      void openURL(href);
    }
  }

  // react-native-web renders a text with `href` as an anchor, which the keyboard reaches.
  const anchorProps = { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } };
  return (
    <Text
      role="link"
      color="primaryText"
      weight="semibold"
      onPress={openLink}
      style={!isAppPath && { textDecorationLine: 'underline' }}
      {...anchorProps}
      {...textProps}
    />
  );
}

/** A member's words with their web and e-mail addresses tappable; it goes inside a `Text`. */
export function LinkedText({ text }: { text: string }) {
  // Most texts hold no address, and skip the tokenizer's costly initialization.
  if (!/\w\.\w\w|:\/\//.test(text)) return text;
  return tokenize(text).map((token, index) => {
    const href = token.toHref('https');
    return token.isLink && /^(https?|mailto):/i.test(href) ? (
      <InlineLink key={index} href={href}>
        {token.v}
      </InlineLink>
    ) : (
      token.v
    );
  });
}
