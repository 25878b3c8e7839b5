package fault_test

import (
	"encoding/json"
	"strconv"
	"strings"
	"testing"

	"wardline/server/internal/database"
	"wardline/server/test/fake"
	"wardline/server/test/harness"
	"wardline/server/test/localenv"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// deployment is a scratch database whose instances reach PostgreSQL and Redis through proxies.
type deployment struct {
	t       *testing.T
	scratch localenv.ScratchDatabase
	// db bypasses the proxy.
	db              *gorm.DB
	postgres, redis *proxy
	smtp            *harness.SMTPListener
	environment     map[string]string
	instances       []*process
}

// newDeployment marks the test as parallel.
func newDeployment(t *testing.T) *deployment {
	t.Helper()
	t.Parallel()
	d := &deployment{t: t, scratch: harness.CreateDatabase(t), smtp: harness.NewSMTPListener(t)}
	var err error
	d.db, err = database.OpenPool(d.scratch.URL, 2)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(d.db)) })
	d.postgres, d.redis = startProxy(t, d.scratch.URL, "5432"), startProxy(t, localenv.GetRedisURL(), "6379")
	d.environment = map[string]string{
		"DATABASE_URL":        d.postgres.url,
		"DATABASE_POOL_SIZE":  "3",
		"REDIS_URL":           d.redis.url,
		"JWT_SECRET":          harness.JWTSecret,
		"HTTP_ADDRESS":        "127.0.0.1:0",
		"METRICS_ADDRESS":     "127.0.0.1:0",
		"REQUESTS_PER_MINUTE": "100000",
		"SMTP_HOST":           d.smtp.Config.Host,
		"SMTP_PORT":           strconv.Itoa(d.smtp.Config.Port),
		"SMTP_TLS":            d.smtp.Config.TLS,
		"MAIL_FROM":           d.smtp.Config.From,
	}
	return d
}

func (d *deployment) startInstance(args ...string) *process {
	d.t.Helper()
	instance := startProcess(d.t, faultServerPackage, d.environment, args...)
	d.instances = append(d.instances, instance)
	return instance.waitUntilServing()
}

func (d *deployment) startProductionServer() *process {
	d.t.Helper()
	return startProcess(d.t, productionPackage, d.environment, "serve")
}

// listPushes returns the deliveries of every instance, killed ones included.
func (d *deployment) listPushes() (deliveries []fake.Delivery) {
	d.t.Helper()
	for _, instance := range d.instances {
		for line := range strings.Lines(instance.stdout.String()) {
			var delivery fake.Delivery
			require.NoError(d.t, json.Unmarshal([]byte(line), &delivery))
			deliveries = append(deliveries, delivery)
		}
	}
	return deliveries
}

// waitForPushes returns the deliveries once there are at least minCount and the outbox is empty.
func (d *deployment) waitForPushes(minCount int) []fake.Delivery {
	d.t.Helper()
	d.waitForRowCount(0, "outbox_entries", "completed_at IS NULL")
	harness.WaitUntil(d.t, "every push is recorded", func() bool { return len(d.listPushes()) >= minCount })
	return d.listPushes()
}

// advanceOutboxTime has the effect on retries and locks of waiting for 30 seconds.
func (d *deployment) advanceOutboxTime() {
	d.t.Helper()
	require.NoError(d.t, d.db.Exec(`
		UPDATE outbox_entries
		SET next_attempt_at = next_attempt_at - interval '30 seconds', locked_until = locked_until - interval '30 seconds'
		WHERE id IN (SELECT id FROM outbox_entries WHERE completed_at IS NULL ORDER BY id FOR UPDATE)`).Error)
}

func (d *deployment) countRows(table, condition string) int {
	d.t.Helper()
	var rowCount int64
	require.NoError(d.t, d.db.Table(table).Where(condition).Count(&rowCount).Error)
	return int(rowCount)
}

func (d *deployment) waitForRowCount(expectedCount int, table, condition string) {
	d.t.Helper()
	description := table + " has " + strconv.Itoa(expectedCount) + " rows where " + condition
	harness.WaitUntil(d.t, description, func() bool { return d.countRows(table, condition) == expectedCount })
}

func (d *deployment) waitForBlockedQueries(expectedCount int) {
	d.t.Helper()
	d.waitForRowCount(expectedCount, "pg_stat_activity", "datname = current_database() AND wait_event_type = 'Lock'")
}

// holdLock keeps the locks that acquireLock takes until releaseLock is called.
func (d *deployment) holdLock(acquireLock func(tx *gorm.DB) error) (releaseLock func()) {
	d.t.Helper()
	tx := d.db.WithContext(d.t.Context()).Begin()
	require.NoError(d.t, tx.Exec("SET LOCAL idle_in_transaction_session_timeout = 0").Error)
	require.NoError(d.t, acquireLock(tx))
	return func() { require.NoError(d.t, tx.Rollback().Error) }
}
