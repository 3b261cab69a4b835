import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccessLevel, type AccessLevel } from '@/hooks/session/useAccessLevel';

const HOME_ROUTES: Record<AccessLevel, string> = {
  signedOut: '/sign-in',
  suspended: '/suspended',
  driver: '/driver',
  allocator: '/allocator/board',
  admin: '/allocator/board',
};

export default function HomeRoute(): ReactNode {
  return <Redirect href={HOME_ROUTES[useAccessLevel()]} />;
}
