// Package database opens PostgreSQL, applies migrations and carries events between server instances.
package database

import (
	"cmp"
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	// DefaultPoolSize is the number of connections that Open allows.
	DefaultPoolSize = 16

	defaultConnectTimeout = 3 * time.Second
	maxConnectionAge      = 30 * time.Minute

	// PostgreSQL cannot tell that an instance has become unreachable, and would keep its transaction's locks for hours.
	idleTransactionParameter      = "idle_in_transaction_session_timeout"
	defaultIdleTransactionTimeout = "10s"
	idleTransactionErrorCode      = "25P03"
)

// Open connects to the database at databaseURL and verifies that it responds.
func Open(databaseURL string) (*gorm.DB, error) { return OpenPool(databaseURL, DefaultPoolSize) }

// OpenPool is Open with at most poolSize connections.
func OpenPool(databaseURL string, poolSize int) (*gorm.DB, error) {
	config, err := parseURL(databaseURL)
	if err != nil {
		return nil, err
	}
	pool := stdlib.OpenDB(*config, stdlib.OptionAfterConnect(scanTimesAsUTC))
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	pool.SetConnMaxLifetime(maxConnectionAge)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints parameter values, which include note text.
		Logger:                 logger.Discard,
		TranslateError:         true,
		SkipDefaultTransaction: true,
	})
	if err != nil {
		return nil, fmt.Errorf("cannot connect to PostgreSQL at DATABASE_URL: %w", errors.Join(err, pool.Close()))
	}
	return db, nil
}

func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// CloseIdleConnections is called after an outage, when each broken connection would otherwise fail one more request.
func CloseIdleConnections(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	pool.SetMaxIdleConns(0)
	pool.SetMaxIdleConns(pool.Stats().MaxOpenConnections)
	return nil
}

func parseURL(databaseURL string) (*pgx.ConnConfig, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL is invalid: %w", err)
	}
	config.ConnectTimeout = cmp.Or(config.ConnectTimeout, defaultConnectTimeout)
	config.RuntimeParams[idleTransactionParameter] = cmp.Or(config.RuntimeParams[idleTransactionParameter], defaultIdleTransactionTimeout)
	return config, nil
}

func scanTimesAsUTC(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}

// SQLSTATE classes: connection exception, transaction rollback, insufficient resources, operator intervention.
var transientErrorClasses = []string{"08", "40", "53", "57"}

var connectionErrors = []error{
	context.Canceled, driver.ErrBadConn, io.EOF, io.ErrUnexpectedEOF, pgconn.ErrConnClosed, sql.ErrConnDone, sql.ErrTxDone,
}

// IsUnavailable reports whether err is a temporary database failure, after which a retry may succeed.
func IsUnavailable(err error) bool {
	if errors.As(err, new(*pgconn.ConnectError)) || errors.As(err, new(net.Error)) {
		return true
	}
	if serverError, isServerError := errors.AsType[*pgconn.PgError](err); isServerError {
		return slices.Contains(transientErrorClasses, serverError.Code[:2]) || serverError.Code == idleTransactionErrorCode
	}
	return slices.ContainsFunc(connectionErrors, func(target error) bool { return errors.Is(err, target) })
}
