import { Box, Image, Text, UnstyledButton } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { Link, type To } from 'react-router';

import type { Tone } from '../../theme/tokens';
import { IconTile } from '../IconTile';
import classes from './ListRow.module.css';

type Props = {
  title: string;
  subtitle?: string | null;
  icon: IconType;
  tone?: Tone;
  /** Replaces the icon. */
  imageUrl?: string | null;
  to?: To;
  onClick?: () => void;
  isSelected?: boolean;
  /** A control before the icon, such as a checkbox. */
  leading?: ReactNode;
  /** Badges, short text or buttons at the end of the row. */
  children?: ReactNode;
};

function RowTitle({ title, to, onClick, isSelected }: Props): ReactNode {
  const targetProps = { className: classes.target, 'aria-current': isSelected, onClick };
  if (to) {
    return (
      <Link to={to} preventScrollReset={isSelected !== undefined} {...targetProps}>
        {title}
      </Link>
    );
  }
  return onClick ? <UnstyledButton {...targetProps}>{title}</UnstyledButton> : title;
}

export function ListRow(props: Props): ReactElement {
  const { subtitle, icon, tone, imageUrl, isSelected, leading, children } = props;

  return (
    <li className={classes.row} data-selected={isSelected || undefined}>
      {leading && <div className={classes.accessory}>{leading}</div>}
      {imageUrl ? (
        <Image src={imageUrl} alt="" w={44} h={44} radius="md" flex="none" loading="lazy" />
      ) : (
        <IconTile icon={icon} tone={tone} />
      )}
      <Box flex={1} miw={0}>
        <Text component="div" fw={500} lh={1.35} lineClamp={2}>
          <RowTitle {...props} />
        </Text>
        {subtitle && (
          <Text size="sm" c="dimmed" truncate>
            {subtitle}
          </Text>
        )}
      </Box>
      {children && <div className={classes.accessory}>{children}</div>}
    </li>
  );
}

export function RowList({ children }: { children: ReactNode }): ReactElement {
  return <ul className={classes.list}>{children}</ul>;
}
