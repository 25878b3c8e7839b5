package api_test

import (
	"testing"

	"wardline/server/test/harness"
)

// maxParallelCount tests with two instances each hold at most 56 PostgreSQL connections.
const maxParallelCount = 4

func TestMain(m *testing.M) {
	harness.PrepareTests(maxParallelCount)
	m.Run()
}
