import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { shorten } from '@/core/model/text';
import { Button } from '../ui/button';
import { layout } from '../ui/layout';

const SHOWN_CHARS = 40;

export function ItemLink({ link }: { link: string }): ReactNode {
  const address = shorten(link.replace(/^https?:\/\/(www\.)?/i, ''), SHOWN_CHARS);
  return (
    <Button
      role="link"
      kind="quiet"
      icon="external-link"
      label={address}
      onPress={() => Linking.openURL(link)}
      style={layout.start}
    />
  );
}
