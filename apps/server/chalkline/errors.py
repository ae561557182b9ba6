from chalkline.wire import WireModel


class ErrorBody(WireModel):
    code: str
    message: str
