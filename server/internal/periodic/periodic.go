// Package periodic repeats a task at a fixed interval.
package periodic

import (
	"context"
	"time"
)

// Run calls task immediately and then once per interval, until ctx ends.
func Run(ctx context.Context, interval time.Duration, task func(context.Context)) {
	ticks := time.Tick(interval)
	for {
		task(ctx)
		select {
		case <-ctx.Done():
			return
		case <-ticks:
		}
	}
}
