import { Email, Id, line } from '@tenant-resident/contract';
import { InvalidArgumentError, Option } from 'commander';
import { z } from 'zod';

const MAX_UNITS = 5000;

function required(flags: string, description: string, schema: z.ZodType): Option {
  return new Option(flags, description).makeOptionMandatory().argParser((value, earlier) => {
    if (earlier !== undefined) throw new InvalidArgumentError('Give this option once.');
    const result = schema.safeParse(value);
    if (!result.success) throw new InvalidArgumentError(result.error.issues[0]?.message ?? '');
    return result.data;
  });
}

// A list pasted from a spreadsheet has line breaks, tabs or semicolons where a typed one has commas.
const Labels = z
  .string()
  .transform((list) => list.split(/[,;，、；\t\r\n]/).filter((label) => label.trim() !== ''))
  .pipe(
    z
      .array(line({ min: 1, max: 20 }))
      .min(1, 'Name at least one unit.')
      .max(MAX_UNITS, `Add at most ${MAX_UNITS} units at a time.`),
  );
const Words = line({ min: 1, max: 100 });

export const option = {
  name: (): Option => required('--name <name>', "the building's name", Words),
  street: (): Option => required('--street <street>', 'its street and number', Words),
  units: (): Option => required('--units <labels>', 'unit labels, such as 1A,1B', Labels),
  building: (): Option => required('--building <id>', "the building's id", z.string().trim().pipe(Id)),
  email: (): Option => required('--email <address>', "the staff member's verified sign-in address", Email),
  json: (): Option => new Option('--json', 'print JSON'),
};
