package httpapi

import (
	"errors"
	"fmt"
	"math"
	"net/http"
	"regexp"
	"strconv"

	"wardline/server/internal/database"
	"wardline/server/internal/model"

	"github.com/labstack/echo/v4"
)

var statusByCode = map[model.ErrorCode]int{
	model.CodeInvalidInput:           http.StatusBadRequest,
	model.CodeWrongPassword:          http.StatusBadRequest,
	model.CodeInvalidResetCode:       http.StatusBadRequest,
	model.CodeUnauthenticated:        http.StatusUnauthorized,
	model.CodeInvalidCredentials:     http.StatusUnauthorized,
	model.CodeForbidden:              http.StatusForbidden,
	model.CodeTeamRequired:           http.StatusForbidden,
	model.CodeTeamSuspended:          http.StatusForbidden,
	model.CodeNotFound:               http.StatusNotFound,
	model.CodeInvalidInviteCode:      http.StatusNotFound,
	model.CodeInvalidClaimCode:       http.StatusNotFound,
	model.CodeEmailTaken:             http.StatusConflict,
	model.CodeAlreadyInTeam:          http.StatusConflict,
	model.CodeLastAdmin:              http.StatusConflict,
	model.CodeTeamFull:               http.StatusConflict,
	model.CodeHospitalAlreadyClaimed: http.StatusConflict,
	model.CodeProjectClosed:          http.StatusConflict,
	model.CodeWatchLimitReached:      http.StatusConflict,
	model.CodeIDConflict:             http.StatusConflict,
	model.CodeVersionConflict:        http.StatusConflict,
	model.CodeBodyTooLarge:           http.StatusRequestEntityTooLarge,
	model.CodeRateLimited:            http.StatusTooManyRequests,
	model.CodeInternal:               http.StatusInternalServerError,
	model.CodeUnavailable:            http.StatusServiceUnavailable,
}

// The generated code names a missing or malformed parameter only inside this message.
var parameterErrorPattern = regexp.MustCompile(`^Invalid format for parameter (\S+):`)

func writeError(err error, c echo.Context) {
	if c.Response().Committed {
		return
	}
	coded := toCodedError(err)
	if coded.RetryAfter > 0 {
		c.Response().Header().Set(echo.HeaderRetryAfter, strconv.Itoa(int(math.Ceil(coded.RetryAfter.Seconds()))))
	}
	body := ErrorResponse{Error: ErrorDetail{Code: coded.Code, Message: coded.Message, Fields: coded.Fields}}
	_ = c.JSON(statusByCode[coded.Code], body) // The write fails only when the client has disconnected.
}

// toCodedError never passes the text of an unexpected error to the client.
func toCodedError(err error) *model.Error {
	if coded, isCoded := errors.AsType[*model.Error](err); isCoded {
		return coded
	}
	if httpError, isHTTPError := errors.AsType[*echo.HTTPError](err); isHTTPError {
		return convertRouterError(httpError)
	}
	if database.IsUnavailable(err) {
		return model.NewError(model.CodeUnavailable, "the database is unavailable; retry the request")
	}
	return model.NewError(model.CodeInternal, "internal server error")
}

func convertRouterError(httpError *echo.HTTPError) *model.Error {
	if httpError.Code != http.StatusBadRequest {
		return model.NewNotFoundError("route")
	}
	if match := parameterErrorPattern.FindStringSubmatch(fmt.Sprint(httpError.Message)); match != nil {
		return model.NewFieldError(match[1], "is missing or malformed")
	}
	return model.NewError(model.CodeInvalidInput, "%v", httpError.Message)
}
