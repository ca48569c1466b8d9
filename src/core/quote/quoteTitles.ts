import type { QuotedProject } from '@/types/exchange.types';

/** Returns the project's name, or '' while it has the default one, which means nothing to a client. */
export const getJobName = ({ name }: QuotedProject): string => (name === 'Untitled' ? '' : name);

/** Returns what tells this quote from others in its title and file name. It may be empty. */
export function getQuoteSubject(project: QuotedProject): string {
  const { reference, client } = project.quote;
  return [reference, getJobName(project) || client.split('\n')[0]].filter(Boolean).join(' ');
}
