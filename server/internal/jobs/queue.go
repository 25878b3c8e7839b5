// Package jobs delivers outbox entries through asynq and runs the scheduled tasks.
package jobs

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"strconv"
	"strings"
	"sync"
	"time"

	"wardline/server/internal/model"
	"wardline/server/internal/outbox"
	"wardline/server/internal/periodic"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"golang.org/x/time/rate"
	"gorm.io/gorm"
)

const (
	pollInterval   = 200 * time.Millisecond
	relayBatchSize = 200
	relayTimeout   = 5 * time.Second
	redisTimeout   = time.Second
)

// Each channel has its own workers, so a slow mail server cannot delay a push.
var workerCountByChannel = map[string]int{"push": 8, "mail": 4}

// Handler delivers one outbox entry. It may run more than once for the same entry.
type Handler func(ctx context.Context, entry outbox.Entry) error

// Queue moves due outbox entries to asynq and delivers them. The outbox, not asynq, schedules retries,
// so one mechanism recovers from a failed delivery, a killed instance and an emptied Redis.
type Queue struct {
	DB       *gorm.DB
	Now      model.Clock
	Logger   *slog.Logger
	Redis    *redis.Options
	Handlers map[outbox.Kind]Handler
	// Namespace separates the queues of databases that share one Redis.
	Namespace string
}

// Run works until ctx ends, then waits for the deliveries in progress. It does not need Redis to be up.
func (q *Queue) Run(ctx context.Context) error {
	redisClient := newRedisClient(*q.Redis)
	var servers []*asynq.Server
	defer func() { stopServers(servers, redisClient) }()
	for channel, workerCount := range workerCountByChannel {
		server := asynq.NewServerFromRedisClient(redisClient, asynq.Config{
			Concurrency:       workerCount,
			Queues:            map[string]int{q.getQueueName(channel): 1},
			TaskCheckInterval: pollInterval,
			ShutdownTimeout:   deliveryTimeout,
			// The relay reports a Redis outage in the structured log.
			LogLevel: asynq.FatalLevel,
		})
		if err := server.Start(asynq.HandlerFunc(q.processTask)); err != nil {
			return err
		}
		servers = append(servers, server)
	}

	client := asynq.NewClientFromRedisClient(redisClient)
	logThrottle := rate.Sometimes{Interval: time.Minute}
	periodic.Run(ctx, pollInterval, func(ctx context.Context) {
		if err := q.relayDueEntries(ctx, client); err != nil && ctx.Err() == nil {
			logThrottle.Do(func() { q.Logger.Warn("outbox relay failed; mail and push are delayed", "error", err) })
		}
	})
	return nil
}

// newRedisClient returns a client that fails quickly, because the outbox repeats whatever fails.
func newRedisClient(options redis.Options) *redis.Client {
	options.DialTimeout = cmp.Or(options.DialTimeout, redisTimeout)
	options.ReadTimeout = cmp.Or(options.ReadTimeout, redisTimeout)
	options.MaxRetries = cmp.Or(options.MaxRetries, 1)
	// asynq polls again immediately after an error, so this backoff is its only pause during an outage.
	options.MinRetryBackoff = cmp.Or(options.MinRetryBackoff, pollInterval)
	options.ContextTimeoutEnabled = true
	return redis.NewClient(&options)
}

// stopServers waits for at most lockDuration. By then every delivery has ended, and asynq is waiting for an unresponsive Redis.
func stopServers(servers []*asynq.Server, redisClient *redis.Client) {
	stopped := make(chan struct{})
	go func() {
		defer close(stopped)
		defer redisClient.Close()
		var shutdowns sync.WaitGroup
		for _, server := range servers {
			shutdowns.Go(server.Shutdown)
		}
		shutdowns.Wait()
	}()
	select {
	case <-stopped:
	case <-time.After(lockDuration):
	}
}

func (q *Queue) getQueueName(channel string) string { return q.Namespace + ":" + channel }

// relayDueEntries rolls back when Redis fails, so an outage uses up no attempts.
func (q *Queue) relayDueEntries(ctx context.Context, client *asynq.Client) error {
	ctx, cancel := context.WithTimeout(ctx, relayTimeout)
	defer cancel()
	return q.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		entries, err := outbox.ScheduleDueEntries(tx, q.Now(), relayBatchSize)
		if err != nil {
			return err
		}
		for _, entry := range entries {
			channel, _, _ := strings.Cut(string(entry.Kind), ":")
			task := asynq.NewTask(string(entry.Kind), strconv.AppendInt(nil, entry.ID, 10))
			if _, err := client.EnqueueContext(ctx, task, asynq.Queue(q.getQueueName(channel)), asynq.MaxRetry(0)); err != nil {
				return fmt.Errorf("enqueue at REDIS_URL: %w", err)
			}
		}
		return nil
	})
}
