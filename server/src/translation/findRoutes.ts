import { formatDirection, type Direction, type TranslationStep } from './engine';

export interface Route extends Direction {
  steps: TranslationStep[];
}

/** A rule-based step loses more quality than a neural pivot through English, which is two steps. */
const STEP_COSTS = { bergamot: 1, apertium: 10 };

function computeCost(route: Route): number {
  return route.steps.reduce((cost, step) => cost + STEP_COSTS[step.engine], 0);
}

/** Finds the lowest-cost route between every two connected languages, keyed by `formatDirection`. */
export function findRoutes(availableSteps: TranslationStep[]): Map<string, Route> {
  const routes = new Map<string, Route>();
  const queue: Route[] = availableSteps.map((step) => ({
    from: step.from,
    to: step.to,
    steps: [step],
  }));
  for (const route of queue) {
    const key = formatDirection(route);
    const bestRoute = routes.get(key);
    if (route.from === route.to) continue;
    if (bestRoute && computeCost(bestRoute) <= computeCost(route)) continue;
    routes.set(key, route);
    for (const step of availableSteps.filter(({ from }) => from === route.to)) {
      queue.push({ from: route.from, to: step.to, steps: [...route.steps, step] });
    }
  }
  return routes;
}

export function isRouteApproximate(route: Route): boolean {
  return route.steps.some((step) => step.engine === 'apertium');
}
