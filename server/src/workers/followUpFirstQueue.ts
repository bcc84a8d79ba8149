import { kQueueOptions, type Task, type TaskQueue } from 'tinypool';

export interface QueueOptions {
  /** True if the task's request has already completed another task. */
  isFollowUp: boolean;
}

function isFollowUp(task: Task): boolean {
  return (task[kQueueOptions] as QueueOptions | null)?.isFollowUp ?? false;
}

/** First in, first out, except that a request with several tasks queues only once. */
export class FollowUpFirstQueue implements TaskQueue {
  private tasks: Task[] = [];

  get size(): number {
    return this.tasks.length;
  }

  push(task: Task): void {
    const index = isFollowUp(task) ? this.tasks.findLastIndex(isFollowUp) + 1 : this.size;
    this.tasks.splice(index, 0, task);
  }

  shift(): Task | null {
    return this.tasks.shift() ?? null;
  }

  remove(task: Task): void {
    this.tasks = this.tasks.filter((queuedTask) => queuedTask !== task);
  }

  cancel(): void {
    for (const task of this.tasks.splice(0)) task.cancel();
  }
}
