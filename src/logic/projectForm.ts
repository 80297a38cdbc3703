import { MAX_NAME_LENGTH, MAX_VENUE_LENGTH } from './constants';
import { type TextError, validateText } from './textValidation';
import type { ProjectDetails } from './types';

/** The text as typed. */
export type ProjectForm = Required<ProjectDetails>;

export interface ProjectFormErrors {
  name?: TextError;
  venue?: TextError;
}

export function createProjectForm({ name, venue = '', date }: ProjectDetails): ProjectForm {
  return { name, venue, date };
}

export function validateProjectForm({ name, venue }: ProjectForm): ProjectFormErrors {
  return {
    name: validateText(name, { maxLength: MAX_NAME_LENGTH, isRequired: true }),
    venue: validateText(venue, { maxLength: MAX_VENUE_LENGTH }),
  };
}

/** Trims the text. A blank venue is left out. */
export function convertFormToDetails({ name, venue, date }: ProjectForm): ProjectDetails {
  return { name: name.trim(), venue: venue.trim() || undefined, date };
}

export function hasFormChanged(form: ProjectForm, initialDetails: ProjectDetails): boolean {
  const { name, venue, date } = convertFormToDetails(form);
  return name !== initialDetails.name || venue !== initialDetails.venue || date !== initialDetails.date;
}
