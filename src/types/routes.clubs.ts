export type ClubRoutes = { Plan: undefined };
