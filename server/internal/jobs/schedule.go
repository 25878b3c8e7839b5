package jobs

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"wardline/server/internal/periodic"
)

const taskTimeout = 5 * time.Minute

// ScheduledTask finds its work in PostgreSQL, so it is safe to run on every instance and does not depend on Redis.
type ScheduledTask struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// RunSchedule runs each task at startup and then at its interval, until ctx ends.
func RunSchedule(ctx context.Context, logger *slog.Logger, tasks []ScheduledTask) {
	var loops sync.WaitGroup
	for _, task := range tasks {
		loops.Go(func() {
			periodic.Run(ctx, task.Interval, func(ctx context.Context) { runTask(ctx, logger, task) })
		})
	}
	loops.Wait()
}

func runTask(ctx context.Context, logger *slog.Logger, task ScheduledTask) {
	taskContext, cancel := context.WithTimeout(ctx, taskTimeout)
	defer cancel()
	if err := task.Run(taskContext); err != nil && ctx.Err() == nil {
		logger.Error("scheduled task failed", "task", task.Name, "error", err)
	}
}
