import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, openSync, rmSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import getPort from 'get-port';

import { waitUntil } from './wait-until';

const POETRY_RUN = ['-C', 'server', 'run'];
const START_TIMEOUT_MS = 120_000;

const runFile = promisify(execFile);

/** The dev server's API and worker, on a free port and a seeded database of their own. */
export class TestServer {
  readonly apiUrl: string;
  private readonly name = `garita_e2e_${randomBytes(6).toString('hex')}`;
  private readonly databaseUrl: string;
  private readonly uploadDirectory = path.resolve('.cache/uploads', this.name);
  private readonly logPath = path.resolve('.cache/server-logs', `${this.name}.log`);
  private readonly environment: NodeJS.ProcessEnv;
  private readonly processes: ChildProcess[] = [];

  private constructor(private readonly port: number) {
    const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://127.0.0.1');
    databaseUrl.pathname = `/${this.name}`;
    this.databaseUrl = databaseUrl.href;
    this.apiUrl = `http://127.0.0.1:${port}`;
    this.environment = {
      ...process.env,
      DATABASE_URL: this.databaseUrl,
      GARITA_PUBLIC_URL: this.apiUrl,
      GARITA_SECRET_KEY: randomBytes(32).toString('hex'),
      GARITA_UPLOAD_DIRECTORY: this.uploadDirectory,
    };
  }

  static async start(): Promise<TestServer> {
    const server = new TestServer(await getPort());
    try {
      await server.startProcesses();
    } catch (error) {
      await server.stop();
      throw error;
    }
    return server;
  }

  /** Runs a program of the server's environment, such as `garita`, and returns its output. */
  async runCommand(...command: string[]): Promise<string> {
    const { stdout } = await runFile('poetry', [...POETRY_RUN, ...command], {
      env: this.environment,
    });
    return stdout;
  }

  /** Returns the rows as text. It bypasses the services, so it invalidates no response cache. */
  async runSql(statement: string): Promise<string> {
    const { stdout } = await runFile('psql', ['-XAtq', '-d', this.databaseUrl, '-c', statement]);
    return stdout.trim();
  }

  /** Starts one more API process on the same database, and returns its URL. */
  async startApiProcess(): Promise<string> {
    return this.startApiOnPort(await getPort());
  }

  async stop(): Promise<void> {
    const runningProcesses = this.processes.filter(isRunning);
    const exits = runningProcesses.map((child) => once(child, 'exit'));
    runningProcesses.forEach((child) => child.kill('SIGKILL'));
    await Promise.all(exits);
    await this.runCommand('python', '-m', 'dev', 'prepare', '--drop');
    rmSync(this.uploadDirectory, { recursive: true, force: true });
  }

  private async startProcesses(): Promise<void> {
    await this.runCommand('python', '-m', 'dev', 'prepare');
    this.spawnProcess('worker');
    await this.startApiOnPort(this.port);
  }

  private async startApiOnPort(port: number): Promise<string> {
    const apiUrl = `http://127.0.0.1:${port}`;
    this.spawnProcess('api', `--port=${port}`);
    await waitUntil(`${apiUrl} is healthy`, () => this.checkHealth(apiUrl), START_TIMEOUT_MS);
    return apiUrl;
  }

  private spawnProcess(...command: string[]): void {
    mkdirSync(path.dirname(this.logPath), { recursive: true });
    const logFile = openSync(this.logPath, 'a');
    const child = spawn('poetry', [...POETRY_RUN, 'python', '-m', 'dev', ...command], {
      env: this.environment,
      stdio: ['ignore', logFile, logFile],
    });
    process.once('exit', () => child.kill('SIGKILL'));
    this.processes.push(child);
  }

  private async checkHealth(apiUrl: string): Promise<boolean> {
    if (!this.processes.every(isRunning)) {
      throw new Error(`A server process exited at start; see ${this.logPath}`);
    }
    const response = await fetch(`${apiUrl}/health`).catch(() => null);
    return response?.ok ?? false;
  }
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}
