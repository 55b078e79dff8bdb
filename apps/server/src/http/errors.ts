import { BadRequestException } from '@nestjs/common';
import type { ErrorBody } from '@roomtone/core';

export const NOT_FOUND = 'That no longer exists';

interface Issue {
  message: string;
  path?: readonly (PropertyKey | { key: PropertyKey })[] | undefined;
}

/** The first problem of each field, by its path. */
export function problemsByField(issues: readonly Issue[]): Record<string, string> {
  const pathOf = ({ path = [] }: Issue) =>
    path.map((step) => String(typeof step === 'object' ? step.key : step)).join('.');
  const problems = new Map<string, string>();
  for (const issue of issues.slice(0, 50))
    if (!problems.has(pathOf(issue))) problems.set(pathOf(issue), issue.message);
  return Object.fromEntries(problems);
}

/** The 400 for input that fails its schema. */
export function invalidInput(issues: readonly Issue[]): BadRequestException {
  const fields = problemsByField(issues);
  const problems = Object.entries(fields).map(([path, problem]) => (path ? `${path}: ${problem}` : problem));
  return new BadRequestException({ message: problems.slice(0, 3).join('; '), fields } satisfies ErrorBody);
}

/** A 400 that the app shows beside one field of its form. */
export function invalidField(field: string, message: string): BadRequestException {
  return new BadRequestException({ message, fields: { [field]: message } } satisfies ErrorBody);
}
