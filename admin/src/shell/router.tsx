import { createBrowserRouter, Navigate } from 'react-router';

import type { Area } from './area';
import { ForgotPasswordPage } from './auth/ForgotPasswordPage';
import { SessionGate } from './auth/SessionGate';
import { SetPasswordPage } from './auth/SetPasswordPage';
import { RoleGate, RouteProblem } from './RouteProblem';
import { Shell } from './Shell';

const areaModules = import.meta.glob<Area>('../pages/*/routes.tsx', {
  eager: true,
  import: 'area',
});
const areas = Object.values(areaModules).sort((first, second) => first.order - second.order);

export const router = createBrowserRouter([
  { path: 'forgot-password', element: <ForgotPasswordPage /> },
  { path: 'set-password', element: <SetPasswordPage /> },
  {
    element: (
      <SessionGate>
        <Shell areas={areas} />
      </SessionGate>
    ),
    errorElement: <RouteProblem kind="crashed" />,
    children: [
      { index: true, element: <Navigate to="today" replace /> },
      ...areas.map((area) => ({
        path: area.path,
        element: <RoleGate roles={area.roles} />,
        errorElement: <RouteProblem kind="crashed" />,
        children: area.routes,
      })),
      { path: '*', element: <RouteProblem kind="notFound" /> },
    ],
  },
]);
