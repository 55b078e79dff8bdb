import { HttpException, Injectable } from '@nestjs/common';
import { z } from 'zod';
import { SetupError } from '../settings';

interface AdminCommand {
  name: string;
  /** The arguments and what the command does, for the help text. */
  usage: string;
  /** Returns what to print. */
  run(args: string[]): Promise<string>;
}

/** What `npm run admin` can do. Each area adds its own commands as it starts. */
@Injectable()
export class AdminCommands {
  private readonly commands: AdminCommand[] = [];

  add(command: AdminCommand): void {
    this.commands.push(command);
  }

  async run([name, ...args]: string[]): Promise<string> {
    const command = this.commands.find((each) => each.name === name);
    const help = [
      'Commands:',
      ...this.commands.map((each) => `  ${each.name} ${each.usage}`.replace(' :', ':')),
    ].join('\n');
    if (!name) return help;
    if (!command) throw new SetupError(`There is no command "${name}".\n${help}`);
    try {
      // Users' text must not steer the operator's terminal.
      return (await command.run(args)).replace(/[^\P{Cc}\n\t]/gu, '');
    } catch (error) {
      if (error instanceof z.ZodError) throw new SetupError(z.prettifyError(error));
      throw error instanceof HttpException ? new SetupError(error.message) : error;
    }
  }
}
