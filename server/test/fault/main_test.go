// Package fault_test runs server processes, kills them and interrupts their connections.
package fault_test

import (
	"fmt"
	"log"
	"os"
	"os/exec"
	"runtime/debug"
	"slices"
	"testing"

	"wardline/server/test/harness"
)

type JSON = harness.JSON

const (
	productionPackage  = "wardline/server/cmd/wardline"
	faultServerPackage = "wardline/server/test/faultserver"
	// maxParallelCount tests with two instances each hold at most 30 PostgreSQL connections.
	maxParallelCount = 3
)

var binaryDirectory string

func TestMain(m *testing.M) {
	harness.PrepareTests(maxParallelCount)
	if err := runWithBinaries(m); err != nil {
		log.Fatal(err)
	}
}

func runWithBinaries(m *testing.M) (err error) {
	if binaryDirectory, err = os.MkdirTemp("", "wardline-fault-"); err != nil {
		return err
	}
	defer os.RemoveAll(binaryDirectory)

	raceFlag := fmt.Sprintf("-race=%t", isRaceDetectorEnabled())
	build := exec.Command("go", "build", raceFlag, "-buildvcs=false", "-ldflags=-w", "-o", binaryDirectory, productionPackage, faultServerPackage)
	if output, err := build.CombinedOutput(); err != nil {
		return fmt.Errorf("go build: %w\n%s", err, output)
	}
	m.Run()
	return nil
}

func isRaceDetectorEnabled() bool {
	buildInfo, hasBuildInfo := debug.ReadBuildInfo()
	return hasBuildInfo && slices.Contains(buildInfo.Settings, debug.BuildSetting{Key: "-race", Value: "true"})
}
