import type { ReactNode } from 'react';

export const Monitored = ({ children }: { children: ReactNode }): ReactNode => children;
