// Package harness runs the real server against a scratch database, Redis and a local SMTP listener.
package harness

import (
	"context"
	"log/slog"
	"net"
	"testing"
	"time"

	"wardline/server/internal/app"
	"wardline/server/internal/notification"
	"wardline/server/test/fake"
	"wardline/server/test/localenv"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
)

const (
	JWTSecret = "test-only-secret-with-at-least-32-bytes"
	// waitTimeout bounds every wait. It is generous because it only matters when a test fails.
	waitTimeout  = 30 * time.Second
	pollInterval = 20 * time.Millisecond
	// With its LISTEN connection, an instance holds at most databasePoolSize + 1 connections.
	databasePoolSize = 6
)

// Server is one instance. Instances added with AddInstance share everything except App and URL.
type Server struct {
	App      *app.App
	URL      string
	DB       *gorm.DB
	Database localenv.ScratchDatabase
	Clock    *Clock
	Gateway  *fake.PushGateway
	SMTP     *SMTPListener
	Log      *LogBuffer

	t       *testing.T
	options app.Options
}

// NewServer marks the test as parallel and starts a server that stops when the test ends.
func NewServer(t *testing.T, overrides ...func(*app.Options)) *Server {
	t.Helper()
	t.Parallel()
	server := Server{
		t: t, Database: CreateDatabase(t), Clock: &Clock{}, Gateway: &fake.PushGateway{}, SMTP: NewSMTPListener(t), Log: &LogBuffer{},
	}
	mailer, err := notification.NewSMTPMailer(server.SMTP.Config)
	require.NoError(t, err)
	server.options = app.Options{
		Config: app.Config{
			DatabaseURL:          server.Database.URL,
			RedisURL:             localenv.GetRedisURL(),
			JWTSecret:            JWTSecret,
			RegistrationsPerHour: 1000,
			RequestsPerMinute:    100_000,
			DatabasePoolSize:     databasePoolSize,
		},
		Logger:           slog.New(slog.NewJSONHandler(server.Log, nil)),
		Now:              server.Clock.Now,
		Mailer:           mailer,
		PushGateway:      server.Gateway,
		PasswordHashCost: bcrypt.MinCost,
	}
	for _, override := range overrides {
		override(&server.options)
	}
	return server.AddInstance()
}

// CreateDatabase returns an empty database that is dropped when the test ends.
func CreateDatabase(t *testing.T) localenv.ScratchDatabase {
	t.Helper()
	scratch, err := localenv.CreateScratchDatabase(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, scratch.Drop()) })
	return scratch
}

// AddInstance starts another server instance on the same database.
func (s *Server) AddInstance() *Server {
	s.t.Helper()
	instance := *s
	var err error
	instance.App, err = app.New(s.t.Context(), s.options)
	require.NoError(s.t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(s.t, err)
	instance.URL, instance.DB = "http://"+listener.Addr().String(), instance.App.Services.DB

	ctx, stop := context.WithCancel(context.Background())
	runErrors := make(chan error)
	go func() { runErrors <- instance.App.Run(ctx, listener) }()
	s.t.Cleanup(func() {
		stop()
		assert.NoError(s.t, <-runErrors)
		if s.t.Failed() {
			s.t.Log(s.Log.String())
		}
	})
	return &instance
}

// RunScheduledTasks runs each scheduled task once, at the time of the test clock.
func (s *Server) RunScheduledTasks() {
	s.t.Helper()
	for _, task := range s.App.ListScheduledTasks() {
		require.NoError(s.t, task.Run(s.t.Context()), task.Name)
	}
}

// WaitForOutbox returns when every recorded mail and push has been handled.
func (s *Server) WaitForOutbox() {
	s.t.Helper()
	WaitUntil(s.t, "the outbox is empty", func() bool { return s.CountRows("outbox_entries", "completed_at IS NULL") == 0 })
}

func (s *Server) CountRows(table, condition string, args ...any) int {
	s.t.Helper()
	var rowCount int64
	require.NoError(s.t, s.DB.Table(table).Where(condition, args...).Count(&rowCount).Error)
	return int(rowCount)
}

// WaitUntil polls the condition on the test's goroutine and fails the test after waitTimeout.
func WaitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timeout waiting until %s", description)
	}
}
