import type { ReactNode } from 'react';

export const SafetyProvider = ({ children }: { children: ReactNode }): ReactNode => children;
