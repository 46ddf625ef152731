import type { ReactNode } from 'react';

import { ActionSheet } from '@/components/modals/ActionSheet';

import { useItemMenuActions } from '../hooks/useItemMenuActions';

export interface MenuTarget {
  itemId: string;
  name: string;
}

export const ItemMenu = ({
  itemId,
  name,
  onClose,
}: MenuTarget & { onClose: () => void }): ReactNode => (
  <ActionSheet title={name} actions={useItemMenuActions(itemId)} onClose={onClose} />
);
