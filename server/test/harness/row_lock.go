package harness

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"wardline/server/internal/database"
)

// RowLock makes a race deterministic: operations queue behind it and continue in the order of their start.
type RowLock struct {
	// Tx holds the lock. Its writes commit at Release.
	Tx *gorm.DB

	server       *Server
	operations   errgroup.Group
	blockedCount int
}

func (s *Server) AcquireRowLock(table string, id uuid.UUID) *RowLock {
	s.t.Helper()
	tx := s.DB.Begin()
	s.t.Cleanup(func() { tx.Rollback() })
	require.NoError(s.t, database.LockRows(tx).Table(table).Where("id = ?", id).Take(&map[string]any{}).Error)
	return &RowLock{Tx: tx, server: s}
}

// StartBlocked starts the operation and returns when it waits for a lock.
func (l *RowLock) StartBlocked(operation func() error) {
	l.server.t.Helper()
	l.operations.Go(operation)
	l.blockedCount++
	WaitUntil(l.server.t, "the operation waits for a lock", func() bool {
		return l.server.CountRows("pg_stat_activity", "datname = current_database() AND wait_event_type = 'Lock'") >= l.blockedCount
	})
}

// SendBlocked starts a request that waits for the lock. Release fills in the response.
func (l *RowLock) SendBlocked(client Client, method, path string, body any) *Response {
	l.server.t.Helper()
	var response Response
	l.StartBlocked(func() (err error) {
		response, err = client.TrySend(method, path, body)
		return err
	})
	return &response
}

// Release commits Tx and waits for the blocked operations.
func (l *RowLock) Release() {
	l.server.t.Helper()
	require.NoError(l.server.t, l.Tx.Commit().Error)
	require.NoError(l.server.t, l.operations.Wait())
}
