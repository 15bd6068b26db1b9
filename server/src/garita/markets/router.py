# PENDING(markets)
from fastapi import APIRouter

router = APIRouter()
