import type { ReactNode } from 'react';

export const KioskLock = ({ children }: { children: ReactNode }): ReactNode => children;
